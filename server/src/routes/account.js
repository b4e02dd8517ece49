import {
  errorReplies,
  noContent,
  object,
  quotaFields,
  sessionReply,
  signedIn,
} from "./schemas.js";

export default async function accountRoutes(
  app,
  { accounts, sessions, quota },
) {
  // These take no body, yet HTTP clients often name a type for the empty one.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, async () => undefined);

  app.post(
    "/auth/refresh",
    {
      config: { allowExpiredToken: true },
      schema: {
        summary: "Trade a token, even an expired one, for a new one",
        security: signedIn,
        response: { 200: sessionReply, ...errorReplies("unauthorized") },
      },
    },
    ({ session }) => sessions.refresh(session),
  );

  app.post(
    "/auth/sign-out",
    {
      config: { allowExpiredToken: true },
      schema: {
        summary: "End this session",
        security: signedIn,
        response: { 204: noContent, ...errorReplies("unauthorized") },
      },
    },
    async ({ session }, reply) => {
      await sessions.end(session);
      return reply.code(204).send();
    },
  );

  app.get(
    "/quota",
    {
      schema: {
        summary: "Read today's quota",
        security: signedIn,
        response: { 200: object(quotaFields), ...errorReplies("unauthorized") },
      },
    },
    ({ session }) => quota.read(session.accountId),
  );

  app.delete(
    "/account",
    {
      schema: {
        summary: "Delete the account, its quota and all its sessions",
        security: signedIn,
        response: { 204: noContent, ...errorReplies("unauthorized") },
      },
    },
    async ({ session }, reply) => {
      await accounts.remove(session.accountId);
      return reply.code(204).send();
    },
  );
}
