/** Every error that the API answers with: `code: [status, message]`. */
export const ERRORS = {
  invalid_request: [400, "The request is not valid."],
  wrong_code: [400, "That is not the code that was sent."],
  code_expired: [
    400,
    "No code is waiting for this address. Ask for a new one.",
  ],
  unauthorized: [401, "The token is missing, expired or revoked."],
  not_found: [404, "There is nothing at this address."],
  too_large: [413, "The body is over 256 KB."],
  too_many_tries: [429, "Too many wrong codes."],
  resend_too_soon: [429, "A code was sent less than a minute ago."],
  too_many_requests: [429, "Too many sign-in requests. Try again later."],
  quota_exhausted: [429, "Today's messages are used up."],
  internal_error: [500, "The server failed."],
  model_failed: [502, "The assistant failed. The message was not counted."],
  mail_unavailable: [503, "The code could not be mailed. Try again."],
  overloaded: [503, "The server cannot answer just now. Try again."],
  model_late: [
    504,
    "The assistant took too long. The message was not counted.",
  ],
};

export class ApiError extends Error {
  /** `fields` go beside `error` in the reply. */
  constructor(code, { message, retryAfterMs, fields } = {}) {
    const [status, usualMessage] = ERRORS[code];
    super(message ?? usualMessage);
    Object.assign(this, { code, status, retryAfterMs, fields });
  }
}
