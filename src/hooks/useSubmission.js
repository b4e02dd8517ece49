import { useState } from "react";
import { useDispatch } from "react-redux";

/** Runs a form's thunk, and keeps its progress and error code for the form. */
const useSubmission = () => {
  const dispatch = useDispatch();
  const [busy, setBusy] = useState(false);
  const [errorCode, setErrorCode] = useState(null);
  const submit = async (thunk) => {
    setBusy(true);
    setErrorCode(null);
    try {
      return { result: await dispatch(thunk).unwrap() };
    } catch (failure) {
      setErrorCode(failure.code);
      return { failure };
    } finally {
      setBusy(false);
    }
  };
  return { submit, busy, errorCode, setErrorCode };
};

export default useSubmission;
