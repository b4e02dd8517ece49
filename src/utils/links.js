/** True for an https address whose host comes first, with no login part. */
export const isHttps = (url) =>
  typeof url === "string" &&
  /^https:\/\/[^\s/\\?#@:][^\s/\\?#@]*([/?#]\S*)?$/i.test(url);
