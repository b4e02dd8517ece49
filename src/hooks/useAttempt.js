import { useCallback } from "react";
import Toast from "react-native-toast-message";
import { useDispatch } from "react-redux";
import useErrorText from "./useErrorText";

/** Dispatches a thunk and shows its failure. Resolves to whether it worked. */
const useAttempt = () => {
  const dispatch = useDispatch();
  const errorText = useErrorText();
  return useCallback(
    async (thunk) => {
      try {
        await dispatch(thunk).unwrap();
        return true;
      } catch ({ code }) {
        Toast.show({ type: "error", text1: errorText(code) });
        return false;
      }
    },
    [dispatch, errorText],
  );
};

export default useAttempt;
