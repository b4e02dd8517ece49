import { createAsyncThunk } from "@reduxjs/toolkit";
import { Failure } from "@utils/failure";

const serializeError = (error) =>
  error instanceof Failure
    ? { code: error.code, message: error.message, ...error.details }
    : { code: "unexpected", message: error.message };

/**
 * A thunk that is handed the services, and whose `unwrap()` rejects with
 * `{code}`. It is bound to the account that is signed in when it starts:
 * `db` is that account's, and `apply` dispatches only while it stays signed in.
 */
export const createAppThunk = (type, run) =>
  createAsyncThunk(
    type,
    (argument, { dispatch, getState, extra, requestId }) => {
      const { userId } = getState().session;
      return run(argument, {
        ...extra,
        dispatch,
        getState,
        requestId,
        userId,
        db: extra.databases.of(userId),
        apply: (action) =>
          getState().session.userId === userId ? dispatch(action) : undefined,
      });
    },
    { serializeError },
  );
