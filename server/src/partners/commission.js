const SLOT = "{url}";

export const commissionSetting = (category, { fallback = false } = {}) =>
  `COMMISSION_${category.toUpperCase()}${fallback ? "_FALLBACK" : ""}`;

const nameOf = (pair) => [...new URLSearchParams(pair).keys()][0];

function readWrapper(raw) {
  const [before, ...after] = raw.split(SLOT);
  if (after.length !== 1) {
    throw new Error(`a wrapper must hold ${SLOT} exactly once`);
  }
  const url = URL.parse(raw);
  if (!/^https:\/\/[^/?#@\\]+[/?][^#]*$/.test(before) || !url) {
    throw new Error(
      `a wrapper must be an https address with ${SLOT} in its path or query`,
    );
  }
  return { wrapper: raw };
}

function readParameters(raw) {
  const parameters = raw.replace(/^[?&]/, "").split("&");
  if (!parameters.every((pair) => /^[\w.~%[\]-]+=[^#]+$/.test(pair))) {
    throw new Error(
      `must be query parameters (a=1&b=2) or an https wrapper holding ${SLOT}`,
    );
  }
  if (new Set(parameters.map(nameOf)).size < parameters.length) {
    throw new Error("names a parameter twice");
  }
  return { parameters };
}

/** Reads a COMMISSION_* setting into `{parameters}` or `{wrapper}`. */
export function readTag(raw) {
  if (/\s/.test(raw)) throw new Error("must not hold spaces");
  if (/[{}]/.test(raw.replaceAll(SLOT, ""))) {
    throw new Error(`holds a placeholder other than ${SLOT}: fill it in`);
  }
  const isWrapper = raw.includes(SLOT) || /^[a-z]+:\/\//i.test(raw);
  return isWrapper ? readWrapper(raw) : readParameters(raw);
}

// The query is edited as text: URLSearchParams would re-encode the partner's own values.
function withParameters(address, parameters) {
  const url = new URL(address);
  const names = new Set(parameters.map(nameOf));
  const own = url.search
    .slice(1)
    .split("&")
    .filter((pair) => pair && !names.has(nameOf(pair)));
  url.search = [...own, ...parameters].join("&");
  return url.href;
}

/**
 * The setting whose tag goes on a link, or null.
 *
 * A wrapper leads to one brand, so a category's wrapper never goes round its
 * fallback partner's address. Plain parameters cannot change where a link leads.
 */
export function settingFor(env, { category, fallback }) {
  const own = commissionSetting(category, { fallback });
  if (env[own]) return own;
  const shared = commissionSetting(category);
  return env[shared]?.parameters ? shared : null;
}

/** Every card's address passes through here. */
export function applyCommission(env, link) {
  const setting = link.earnsAsIs ? null : settingFor(env, link);
  if (!setting) return link.url;
  const { wrapper, parameters } = env[setting];
  return wrapper
    ? wrapper.split(SLOT).join(encodeURIComponent(link.url))
    : withParameters(link.url, parameters);
}
