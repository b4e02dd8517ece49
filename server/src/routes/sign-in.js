import { CODE_LENGTH } from "../accounts/sign-in.js";
import { codeMail } from "../mail/code-mail.js";
import { errorReplies, object, sessionReply } from "./schemas.js";

const CHECKS_PER_CODE_REQUEST = 5;

const email = { type: "string", maxLength: 254, format: "email" };

async function tidyEmail({ body }) {
  if (typeof body?.email === "string") {
    body.email = body.email.trim().toLowerCase();
  }
}

export default async function signInRoutes(
  app,
  { signIn, codeRequestsPerHour },
) {
  app.post(
    "/auth/request-code",
    {
      config: { rateLimit: { max: codeRequestsPerHour } },
      preValidation: tidyEmail,
      schema: {
        summary: "Mail a sign-in code",
        body: object(
          { email },
          {
            language: {
              type: "string",
              enum: Object.keys(codeMail),
              default: "en",
            },
          },
        ),
        response: {
          200: object({ resendInSeconds: { type: "integer" } }),
          ...errorReplies(
            "invalid_request",
            "too_large",
            "resend_too_soon",
            "too_many_requests",
            "mail_unavailable",
          ),
        },
      },
    },
    ({ body }) => signIn.requestCode(body.email, body.language),
  );

  app.post(
    "/auth/verify",
    {
      config: {
        rateLimit: { max: codeRequestsPerHour * CHECKS_PER_CODE_REQUEST },
      },
      preValidation: tidyEmail,
      schema: {
        summary: "Trade a code for a session, making the account if it is new",
        body: object({
          email,
          code: { type: "string", pattern: `^[0-9]{${CODE_LENGTH}}$` },
        }),
        response: {
          200: sessionReply,
          ...errorReplies(
            "invalid_request",
            "too_large",
            "wrong_code",
            "code_expired",
            "too_many_tries",
            "too_many_requests",
          ),
        },
      },
    },
    ({ body }) => signIn.verify(body.email, body.code),
  );
}
