import { createRig, HANDS_FREE } from "./rig";

/** What the app adds to one hands-free turn, in virtual milliseconds. */
export async function measureTurn(clock, model) {
  let finalAt;
  const carry = (deliver, name, event) => {
    if (event?.isFinal) finalAt = Date.now();
    deliver();
  };
  const rig = createRig(clock, model, {
    traits: { carry },
    preferences: HANDS_FREE,
  });
  const { phone } = rig;
  await rig.ask("flights to Lisbon");
  await rig.untilOpen();
  return {
    finalToRequest: rig.sentAt - finalAt,
    replyToSpeech: phone.speakCalls[0] - rig.repliedAt,
    readingToMicrophone: phone.runs.at(-1).at - phone.fellSilentAt,
  };
}
