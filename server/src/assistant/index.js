import { cardsFor } from "./cards.js";
import { cleanHistory, latestContext, nextContext } from "./context.js";
import { ModelError } from "./errors.js";
import { createFinder } from "./finder.js";
import { createModelReader } from "./model/index.js";
import { readSentence } from "./reader/index.js";
import { hasModel } from "./settings.js";
import { habitsOf, todayIn } from "./traveller.js";
import { writeReply } from "./wording/reply.js";
import { styleFor } from "./wording/style.js";

function unlessAborted(work, signal) {
  if (!signal) return work;
  return new Promise((resolve, reject) => {
    const stop = () =>
      reject(new ModelError("no answer in time", { late: true }));
    if (signal.aborted) stop();
    signal.addEventListener("abort", stop);
    work
      .then(resolve, reject)
      .finally(() => signal.removeEventListener("abort", stop));
  });
}

/** Answers one message: read it, check it, ask the partners, then word the cards and the reply. */
export function createAssistant({ env, log, partners }) {
  const model = hasModel(env) ? createModelReader({ env, log }) : null;

  async function planWithModel(message, { findAll, signal }) {
    const guess = readSentence(message);
    // The head start. Its results are shown only if the model asks for the same search.
    findAll(guess);
    const plan = await model.read({ ...message, signal });
    return {
      ...plan,
      language: plan.language ?? guess.language,
      intent:
        plan.intent ?? (guess.intent === "whichCheapest" ? guess.intent : null),
    };
  }

  async function answer({
    text,
    history: untrustedHistory = [],
    timeZone = "UTC",
    locale = "en-GB",
    now = new Date(),
    useModel = true,
    signal,
  }) {
    const today = todayIn(timeZone, now);
    const { currency, monthFirst } = habitsOf(locale);
    const history = cleanHistory(untrustedHistory);
    const message = { text, history, today, locale };
    const findAll = createFinder({ partners, log, today, locale, currency });

    const plan =
      model && useModel
        ? await planWithModel(message, { findAll, signal })
        : readSentence(message);
    const style = styleFor(plan, { today, monthFirst });
    const { language } = style;
    const finding = Promise.all(findAll({ ...plan, language }));
    const results = (await unlessAborted(finding, signal)).map((result) => ({
      ...result,
      cards: cardsFor(result, style),
    }));

    const previous = latestContext(history);
    return {
      reply: writeReply({ plan, results, previous }, style),
      language,
      cards: results.flatMap((result) => result.cards),
      context: nextContext({ language, results, previous }),
    };
  }

  return {
    usesModel: Boolean(model),
    answer,
    close: async () => model?.close(),
  };
}
