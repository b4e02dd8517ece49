import { checkSearches, toSearch } from "./checks/index.js";

const BROKEN = { status: "broken", offers: [], link: null, sample: false };

// Readers differ in how they say "no preference": null, false, 0 or [].
const preferenceOrNull = (_field, value) =>
  !value || value.length === 0 ? null : value;

/**
 * The partner calls of one message. Asking for the same search twice shares one call,
 * which is how a head start is picked up when the model agrees and ignored when it does not.
 */
export function createFinder({ partners, log, today, locale, currency }) {
  const started = new Map();

  async function ask(search, language) {
    try {
      return await partners.find(search, { language, locale, currency, today });
    } catch (error) {
      const { category } = search;
      log.error({ category, error: error.name }, "A search could not be made");
      return BROKEN;
    }
  }

  async function find(search, language) {
    const plain = toSearch(search);
    if (!search.showable) return { search, plain, found: null };
    const key = language + JSON.stringify(plain, preferenceOrNull);
    if (!started.has(key)) started.set(key, ask(search, language));
    return { search, plain, found: await started.get(key) };
  }

  /** Starts every search of a plan, and returns a promise for each. None rejects. */
  return ({ searches, language }) =>
    checkSearches(searches, { today, locale }).map((search) =>
      find(search, language),
    );
}
