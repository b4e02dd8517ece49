import { startStandIns } from "../../demo/stand-ins.js";
import { createAssistant } from "../../src/assistant/index.js";
import { createPartners } from "../../src/partners/index.js";
import { readSettings } from "../../src/settings.js";
import { startModelStandIn } from "../support/model-stand-in.js";

// A Monday.
const NOW = new Date("2027-03-01T12:00:00Z");

export const ROME_TO_LISBON = {
  category: "flight",
  origin: "Rome",
  destination: "Lisbon",
  startDate: "2027-05-12",
};

/**
 * The real assistant and partners, on stand-ins. With `respond` a model reads;
 * with `priced: false` no partner has a key. `say` keeps the history as the app does.
 */
export async function startConversation(
  t,
  { respond, priced = true, settings, locale = "en-IE", wrapPartners } = {},
) {
  const standIns = await startStandIns({ now: () => NOW.getTime() });
  const model = respond && (await startModelStandIn({ respond }));
  const env = readSettings({
    ...(priced && standIns.env),
    ...model?.env,
    ...settings,
  });
  const logged = [];
  const record = (...entry) => logged.push(entry);
  const log = { warn: record, error: record };
  const partners = createPartners({ env, log });
  const assistant = createAssistant({
    env,
    log,
    partners: wrapPartners?.(partners) ?? partners,
  });
  t.after(() =>
    Promise.all(
      [assistant, partners, standIns, model].map((it) => it?.close()),
    ),
  );

  const history = [];
  async function say(text, options) {
    const answer = await assistant.answer({
      text,
      history,
      locale,
      now: NOW,
      ...options,
    });
    history.push(
      { role: "user", text },
      {
        role: "assistant",
        text: answer.reply,
        context: JSON.parse(JSON.stringify(answer.context)),
      },
    );
    return answer;
  }
  return { say, assistant, standIns, model, logged };
}

/** The answer to one message, when the model gives this plan. */
export async function answerToPlan(t, plan, options) {
  const { say } = await startConversation(t, {
    ...options,
    respond: () => ({ plan }),
  });
  return say("hello");
}
