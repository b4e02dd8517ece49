import { plainWordsOf } from "../words";

const COURTESY = /\b(ok|okay|please|thanks|thank you|per favore|grazie)\b/g;

// Only a whole utterance counts: "one stop" and "stop in Rome" are questions.
const COMMANDS = {
  stop: /^(stop( it| listening| talking)?|thats (all|enough)|basta( così)?|ferma(ti)?|smetti(la)?)$/,
  repeat:
    /^((can you |could you )?(repeat( that| it)?|say (that |it )?again)|ripeti(lo)?|ripeta|(puoi|può) ripetere)$/,
};

/** "stop", "repeat", or undefined for words that are meant for the assistant. */
export function commandIn(text) {
  const said = plainWordsOf(text).join(" ").replace(COURTESY, "").trim();
  return Object.keys(COMMANDS).find((name) => COMMANDS[name].test(said));
}
