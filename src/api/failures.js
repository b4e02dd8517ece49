import { Failure } from "@utils/failure";

const BACKEND_CODES = new Set([
  "invalid_request",
  "wrong_code",
  "code_expired",
  "too_many_tries",
  "resend_too_soon",
  "too_many_requests",
  "mail_unavailable",
  "unauthorized",
  "quota_exhausted",
  "too_large",
  "model_failed",
  "model_late",
  "overloaded",
]);
const TIMEOUT_CODES = ["ECONNABORTED", "ETIMEDOUT"];

// React Native on Android reports OkHttp's call timeout as a network error,
// with the exception's message in place of the response.
const timedOut = ({ code, request, response }) =>
  TIMEOUT_CODES.includes(code) ||
  (!response && request?.responseText === "timeout");

/** Turns an axios error into a Failure, leaving out the request and its token. */
export const failureOf = (error) => {
  if (error instanceof Failure) return error;
  if (timedOut(error)) return new Failure("timeout");

  const { data, headers } = error.response ?? {};
  const code = data?.error?.code;
  // With no code the answer is a proxy's or a Wi-Fi portal's, if there is one.
  if (!code) return new Failure("unreachable");
  return new Failure(BACKEND_CODES.has(code) ? code : "unexpected", {
    resetsAt: data.resetsAt,
    retryAfterSeconds: Number(headers["retry-after"]) || undefined,
  });
};

/** The body of a reply, provided it has the field that the backend always sends. */
export const bodyWith =
  (field) =>
  ({ data }) => {
    if (data?.[field] == null) throw new Failure("unreachable");
    return data;
  };
