import { engineTag } from "../languages";

const NOTICES = { allowed: "holdAgain", ask: "denied" };

/** Puts the traveller's preferences to `access`, and words its refusals. */
export function createGate(access, preferences) {
  function settings() {
    const { voiceLanguage, dictationConsent } = preferences();
    return { language: engineTag(voiceLanguage), consented: dictationConsent };
  }

  return {
    /** When the verdict is "allowed", the answer is what `speech.start` takes. */
    async check() {
      const asked = settings();
      return { ...(await access.check(asked)), language: asked.language };
    },
    /** Asks for permission if that is what lacks. Returns what to show next. */
    async explain(answer) {
      const { verdict, packOffered } =
        answer.verdict === "ask" ? await access.ask(settings()) : answer;
      return verdict === "consent"
        ? { consent: { packOffered } }
        : { notice: NOTICES[verdict] ?? verdict };
    },
  };
}
