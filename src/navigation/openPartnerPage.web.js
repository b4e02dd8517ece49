// A browser has no WebView, and partners refuse to be framed.
export default (url) => window.open(url, "_blank", "noopener,noreferrer");
