/** An address with its query. Null values are left out, and a list repeats its name. */
export function address(base, query = {}) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => [name, value]),
  );
  const url = new URL(base);
  // %20 means a space to every decoder on the way; "+" does not.
  url.search = String(new URLSearchParams(pairs)).replaceAll("+", "%20");
  return url.href;
}
