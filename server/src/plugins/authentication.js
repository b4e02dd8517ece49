import fastifyPlugin from "fastify-plugin";
import { ApiError } from "../api-error.js";

/**
 * A route whose schema declares `security` gets `request.session` or a 401,
 * before its body is read. `config.allowExpiredToken` relaxes the token's life.
 */
export default fastifyPlugin(async (app, { sessions }) => {
  app.decorateRequest("session", null);
  app.addHook("onRequest", async (request) => {
    const { schema, config } = request.routeOptions;
    if (!schema?.security) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
    if (!token) throw new ApiError("unauthorized");
    request.session = await sessions.authenticate(token, {
      allowExpired: config.allowExpiredToken,
    });
  });
});
