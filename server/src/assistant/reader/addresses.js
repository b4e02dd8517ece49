import { has, joinSpans } from "./spans.js";

const LONGEST_ADDRESS = 6;
const STREET_AFTER_NAME =
  /(^| )(street|st|road|rd|avenue|ave|lane|drive|boulevard|blvd|square|broadway)$/;
const STREET_BEFORE_NAME =
  /^(via|viale|piazza|corso|largo|calle|avenida|plaza|paseo)( |$)/;
const COUNTED = ["month", "unit", "people", "adult", "child", "oclock"];

const isHouseNumber = (span, next) =>
  has(span, "digits") && has(span, "number") && !has(next, ...COUNTED);

/** The length of "12 Elm Road" or "via Nazionale 22" at the start of the run, or 0. */
function addressLength(run) {
  const endsAt = (fits) => run.findIndex((_, at) => at > 0 && fits(at)) + 1;
  if (isHouseNumber(run[0], run[1]))
    return endsAt((at) => STREET_AFTER_NAME.test(run[at].words));
  if (!STREET_BEFORE_NAME.test(run[0].words)) return 0;
  return endsAt((at) => isHouseNumber(run[at], run[at + 1]));
}

const endsAddress = (span) =>
  has(span, "from", "to", "at", "for", "and", "dayArticle", "category");

/** Marks street addresses before the grammar can take their numbers for days or people. */
export function markAddresses(spans, text) {
  const marked = [...spans];
  for (let at = 0; at < marked.length; at += 1) {
    if (at > 0 && !has(marked[at - 1], "from", "to", "in")) continue;
    const ahead = marked.slice(at, at + LONGEST_ADDRESS);
    const end = ahead.findIndex(
      (span, index) => index > 0 && endsAddress(span),
    );
    const run = end < 0 ? ahead : ahead.slice(0, end);
    const length = addressLength(run);
    if (length === 0) continue;
    const words = text.slice(run[0].start, run[length - 1].end);
    const place = { text: words, isAddress: true };
    marked.splice(at, length, joinSpans(run.slice(0, length), { place }));
  }
  return marked;
}
