import { existsSync } from "node:fs";
import { resolve } from "node:path";
import serveFiles from "@fastify/static";

/** Serves the app's browser build, where one has been made. */
export default async function preview(app, { root }) {
  if (existsSync(root)) await app.register(serveFiles, { root: resolve(root) });
}
