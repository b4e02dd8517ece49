import { LRUCache } from "lru-cache";

/** Intl throws a RangeError at a name it does not know, and is slow to ask. */
function acceptedBy(construct) {
  const verdicts = new LRUCache({
    max: 1000,
    memoMethod(name) {
      try {
        construct(name);
        return true;
      } catch {
        return false;
      }
    },
  });
  return (name) => verdicts.memo(name);
}

/** String formats for the route schemas. */
export const formats = {
  "time-zone": acceptedBy(
    (timeZone) => new Intl.DateTimeFormat("en", { timeZone }),
  ),
  locale: acceptedBy((tag) => new Intl.Locale(tag)),
};
