import { spawn } from "node:child_process";
import { on, once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";

/** Runs the real backend in a folder of its own, away from any .env. */
export const startRealBackend = async () => {
  const folder = mkdtempSync(join(tmpdir(), "backend-"));
  const server = spawn(
    process.execPath,
    [join(__dirname, "../../server/src/main.js")],
    { cwd: folder, env: { PORT: "0" }, stdio: ["ignore", "pipe", "inherit"] },
  );
  const lines = on(createInterface(server.stdout), "line", {
    close: ["close"],
  });

  const readAfter = async (prefix) => {
    const { done, value } = await lines.next();
    if (done) throw new Error(`The backend ended before printing "${prefix}"`);
    const [line] = value;
    return line.startsWith(prefix)
      ? line.slice(prefix.length)
      : readAfter(prefix);
  };

  return {
    url: await readAfter("Listening on "),
    codeFor: (email) => readAfter(`Sign-in code for ${email}: `),
    stop: async () => {
      server.kill();
      await once(server, "exit");
      rmSync(folder, { recursive: true });
    },
  };
};
