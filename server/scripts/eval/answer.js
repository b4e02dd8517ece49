import { checkSearches } from "../../src/assistant/checks/index.js";
import { cleanHistory } from "../../src/assistant/context.js";
import { placeLabel } from "../../src/places/index.js";

/** What a reader makes of a case, after place lookup. It never sees the case's labels. */
export async function answerCase(read, { id, text, history, today, locale }) {
  const plan = await read({
    text,
    history: cleanHistory(history),
    today,
    locale,
  });
  const searches = checkSearches(plan.searches, { today, locale }).map(
    ({ category, origin, destination, startDate, endDate, travellers }) => ({
      category,
      origin: origin && placeLabel(origin),
      destination: destination && placeLabel(destination),
      startDate,
      endDate,
      travellers,
    }),
  );
  return { id, language: plan.language, searches };
}
