import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { createApiClient, until } from "./api-client.js";

export const MAIN = fileURLToPath(
  new URL("../../src/main.js", import.meta.url),
);
const LISTENING = "Listening on ";

/** Runs the real entry file with only `env`, in its DATA_DIR. */
export async function spawnServer(
  env,
  { entry = MAIN, nodeOptions = [] } = {},
) {
  const child = spawn(process.execPath, [...nodeOptions, entry], {
    cwd: env.DATA_DIR,
    env: { PORT: "0", ...env },
  });
  const exited = once(child, "close");
  const printed = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on("line", (line) => printed.push(line));
  }
  const line = await until(() => {
    if (child.exitCode !== null) throw new Error(printed.join("\n"));
    return printed.find((text) => text.startsWith(LISTENING));
  });
  return {
    ...createApiClient(line.slice(LISTENING.length), printed),
    signal: (name) => child.kill(name),
    /** Gives the exit code. */
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
