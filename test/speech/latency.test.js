import { withVirtualClock } from "../support/speech/clock";
import { measureTurn } from "../support/speech/latency";
import { MODELS } from "../support/speech/simulatedPhone";

const clock = withVirtualClock();

test.each(Object.keys(MODELS))(
  "on %s the app waits only to let the reply's tail die away",
  async (model) => {
    const added = await measureTurn(clock, model);
    expect(added.finalToRequest).toBeLessThanOrEqual(50);
    expect(added.replyToSpeech).toBeLessThanOrEqual(50);
    expect(added.readingToMicrophone).toBeGreaterThanOrEqual(300);
    expect(added.readingToMicrophone).toBeLessThanOrEqual(500);
  },
);
