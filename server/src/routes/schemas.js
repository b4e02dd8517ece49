import { ERRORS } from "../api-error.js";

export const signedIn = [{ bearer: [] }];

/** An object whose properties are all required, but for those in `optional`. */
export const object = (required, optional = {}) => ({
  type: "object",
  required: Object.keys(required),
  properties: { ...required, ...optional },
  additionalProperties: false,
});

export const noContent = { type: "null", description: "Done" };

export const sessionReply = object({
  userId: { type: "string" },
  email: { type: "string" },
  accessToken: { type: "string" },
  expiresAt: { type: "string", format: "date-time" },
});

export const quotaFields = {
  remaining: { type: "integer", description: "Messages left today" },
  resetsAt: { type: "string", format: "date-time" },
};

/** Reply schemas, by status, for these errors and those any route may give. */
export function errorReplies(...codes) {
  const codesByStatus = {};
  for (const code of [...codes, "internal_error", "overloaded"]) {
    (codesByStatus[ERRORS[code][0]] ??= []).push(code);
  }
  const schemaFor = (group) => ({
    description: group.map((code) => `${code}: ${ERRORS[code][1]}`).join(" "),
    ...object({
      error: object({
        code: { type: "string", enum: group },
        message: { type: "string" },
      }),
      ...(group.includes("quota_exhausted") && quotaFields),
    }),
  });
  return Object.fromEntries(
    Object.entries(codesByStatus).map(([status, group]) => [
      status,
      schemaFor(group),
    ]),
  );
}
