import fastifyPlugin from "fastify-plugin";
import { ApiError } from "../api-error.js";
import { isDatabaseAway } from "../db/index.js";
import { SECOND } from "../durations.js";

const RETRY_AFTER_OUTAGE_MS = 5 * SECOND;

/** Only the validator's messages are passed on: they never quote a value. */
function toApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    return new ApiError("invalid_request", { message: error.message });
  }
  if (error.statusCode === 413) return new ApiError("too_large");
  if (error.statusCode < 500) return new ApiError("invalid_request");

  const away = isDatabaseAway(error);
  request.log.error(
    { err: error, route: request.routeOptions.url },
    away ? "The database is away" : "A request failed",
  );
  return new ApiError(away ? "overloaded" : "internal_error");
}

export function replyWithError(error, request, reply) {
  const { status, code, message, fields, ...rest } = toApiError(error, request);
  const waitMs = status === 503 ? RETRY_AFTER_OUTAGE_MS : rest.retryAfterMs;
  if (waitMs) reply.header("retry-after", Math.ceil(waitMs / SECOND));
  if (status === 401) reply.header("www-authenticate", "Bearer");
  reply.code(status).send({ error: { code, message }, ...fields });
}

export default fastifyPlugin(async (app) => {
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(async () => {
    throw new ApiError("not_found");
  });
});
