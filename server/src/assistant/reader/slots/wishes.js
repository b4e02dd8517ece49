import { has } from "../spans.js";

/** Direct only, cheapest first, the next page, the currency and a tour's subject. */
export function readWishes(spans, known, text) {
  const said = (tag) => spans.findLast((span) => has(span, tag));
  const subject = spans.find(
    (span) => has(span, "subject") || span.tags.place?.isSight,
  );
  const isTour = known.category === "tour";
  const directOnly = said("direct") ? true : known.directOnly;
  return {
    directOnly: said("anyStops") ? null : directOnly,
    sort: said("cheapest") ? "cheapest" : known.sort,
    page: said("showMore") ? (known.page ?? 0) + 1 : null,
    currency:
      spans.findLast((span) => has(span, "money"))?.tags.money ??
      known.currency,
    keywords:
      isTour && subject
        ? text.slice(subject.start, subject.end)
        : known.keywords,
  };
}
