import assert from "node:assert/strict";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { ERRORS } from "../../src/api-error.js";
import { startBackend } from "../support/backend.js";
import { startMailbox } from "../support/mailbox.js";
import { freshStorage } from "../support/storage.js";

async function startWithPreview(t, env) {
  const storage = await freshStorage(t);
  const PREVIEW_DIR = join(storage.DATA_DIR, "preview");
  mkdirSync(PREVIEW_DIR);
  writeFileSync(join(PREVIEW_DIR, "index.html"), "<title>Preview</title>");
  return startBackend(t, { storage, env: { PREVIEW_DIR, ...env } });
}

test("the preview is served under a policy that works over plain http", async (t) => {
  const backend = await startWithPreview(t);
  const { body, headers } = await backend.call("GET /");
  assert.equal(body, "<title>Preview</title>");
  const policy = headers["content-security-policy"];
  assert.match(policy, /script-src 'self' 'wasm-unsafe-eval';/);
  assert.doesNotMatch(policy, /upgrade-insecure-requests/);
  assert.equal(headers["strict-transport-security"], undefined);
  assert.equal((await backend.call("GET /secret")).outcome, "not_found");
});

test("production serves no preview, and its replies are locked down", async (t) => {
  const { env } = await startMailbox(t);
  const backend = await startWithPreview(t, {
    ...env,
    NODE_ENV: "production",
    MODEL_URL: "none",
  });
  assert.equal((await backend.call("GET /")).outcome, "not_found");
  for (const route of ["GET /health", "GET /quota"]) {
    const { headers } = await backend.call(route);
    assert.match(headers["content-security-policy"], /default-src 'none'/);
    assert.match(headers["strict-transport-security"], /max-age=\d+/);
    assert.equal(headers["x-content-type-options"], "nosniff");
    assert.equal(headers["cache-control"], "no-store");
  }
});

test("the OpenAPI document describes every route and error", async (t) => {
  const backend = await startWithPreview(t);
  const { paths } = (await backend.call("GET /openapi.json")).body;
  assert.deepEqual(Object.keys(paths).sort(), [
    "/account",
    "/auth/refresh",
    "/auth/request-code",
    "/auth/sign-out",
    "/auth/verify",
    "/chat",
    "/health",
    "/quota",
  ]);
  const { requestBody, security } = paths["/chat"].post;
  const { text } = requestBody.content["application/json"].schema.properties;
  assert.equal(text.maxLength, 1000);
  assert.deepEqual(security, [{ bearer: [] }]);
  const undescribed = Object.keys(ERRORS).filter(
    (code) => !JSON.stringify(paths).includes(`"${code}"`),
  );
  assert.deepEqual(undescribed, ["not_found"]);
});
