import { cardSchema } from "../assistant/card-schema.js";
import { errorReplies, object, quotaFields, signedIn } from "./schemas.js";

export const HISTORY_TURNS = 20;

const id = { type: "string", minLength: 1, maxLength: 128 };

const turn = object(
  {
    role: { type: "string", enum: ["user", "assistant"] },
    text: { type: "string" },
  },
  { context: { description: "An earlier reply's `context`, untouched" } },
);

export const chatSchema = {
  summary: "Answer a message, for one of the day's messages",
  security: signedIn,
  body: object(
    {
      conversationId: id,
      text: {
        type: "string",
        minLength: 1,
        maxLength: 1000,
        description: "Measured after trimming",
      },
      inputMode: { type: "string", enum: ["voice", "text"] },
    },
    {
      history: {
        type: "array",
        items: turn,
        default: [],
        description: `Oldest first; the last ${HISTORY_TURNS} count`,
      },
      messageId: { ...id, description: "Sent again, it makes a retry free" },
      timeZone: {
        type: "string",
        maxLength: 64,
        format: "time-zone",
        default: "UTC",
      },
      locale: {
        type: "string",
        maxLength: 100,
        format: "locale",
        default: "en-GB",
      },
    },
  ),
  response: {
    200: object({
      reply: { type: "string" },
      language: { type: "string" },
      cards: { type: "array", items: cardSchema },
      context: { description: "To be sent back with this reply in `history`" },
      ...quotaFields,
    }),
    ...errorReplies(
      "invalid_request",
      "unauthorized",
      "too_large",
      "quota_exhausted",
      "model_failed",
      "model_late",
    ),
  },
};
