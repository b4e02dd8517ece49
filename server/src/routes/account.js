import {
  errorReplies,
  noContent,
  object,
  quotaFields,
  signedIn,
} from "./schemas.js";

export default async function accountRoutes(app, { accounts, quota }) {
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
