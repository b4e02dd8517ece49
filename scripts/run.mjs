import { spawnSync } from "node:child_process";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("..", import.meta.url));

/** Runs a command line from the project's root, and exits if it fails. */
export function run(commandLine, env = {}) {
  const { status } = spawnSync(commandLine, {
    cwd: root,
    shell: true,
    stdio: "inherit",
    env: {
      ...process.env,
      PATH: [join(root, "node_modules/.bin"), process.env.PATH].join(delimiter),
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...env,
    },
  });
  if (status !== 0) process.exit(status ?? 1);
}
