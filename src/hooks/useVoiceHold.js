import { useRef, useState } from "react";

const CANCEL_DISTANCE = 80;

/** The touch handlers of hold-to-talk, and whether the finger has slid away. */
export default function useVoiceHold(voice, disabled) {
  const origin = useRef(null);
  const [hold, setHold] = useState(null);

  const isAway = ({ nativeEvent: { pageX, pageY } }) =>
    Math.hypot(pageX - origin.current.pageX, pageY - origin.current.pageY) >
    CANCEL_DISTANCE;

  function letGo(action) {
    setHold(null);
    action();
  }

  const handlers = {
    onStartShouldSetResponder: () => !disabled,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      origin.current = { pageX, pageY };
      setHold("on");
      voice.press();
      // Keeps Android's native views from taking the touch as it moves.
      return true;
    },
    onResponderMove: (event) => setHold(isAway(event) ? "away" : "on"),
    onResponderRelease(event) {
      // A browser follows a touch with a click, which would land on the
      // consent sheet that has opened under the finger.
      event.preventDefault();
      letGo(isAway(event) ? voice.cancelHold : voice.release);
    },
    onResponderTerminate: () => letGo(voice.cancelHold),
  };

  return { handlers, pressed: hold !== null, away: hold === "away" };
}
