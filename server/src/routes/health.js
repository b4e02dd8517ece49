import { sql } from "kysely";
import { errorReplies, object } from "./schemas.js";

export default async function healthRoutes(app) {
  app.get(
    "/health",
    {
      schema: {
        summary: "Check that the server and its database are ready",
        response: {
          200: object({ status: { type: "string", enum: ["ok"] } }),
          ...errorReplies(),
        },
      },
    },
    async () => {
      await sql`select 1`.execute(app.db);
      return { status: "ok" };
    },
  );
}
