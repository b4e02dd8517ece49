import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { chromium } from "playwright-core";

const serverEntry = fileURLToPath(
  new URL("../../server/src/main.js", import.meta.url),
);

/** Polls until `read` gives a truthy value, and returns it. */
export async function eventually(read, what = String(read)) {
  const deadline = Date.now() + 30_000;
  while (Date.now() < deadline) {
    const value = await read();
    if (value) return value;
    await sleep(25);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

/** Starts the real backend in a folder of its own, away from any .env. */
export async function startBackend(env = {}, entry = serverEntry) {
  const dataDir = mkdtempSync(join(tmpdir(), "voice-travel-"));
  const server = spawn(process.execPath, [entry], {
    cwd: dataDir,
    env: { PORT: "0", DATA_DIR: dataDir, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(server, "exit");
  const lines = [];
  createInterface(server.stdout).on("line", (line) => lines.push(line));
  const takeLineAfter = (prefix) =>
    eventually(() => {
      const index = lines.findIndex((line) => line.startsWith(prefix));
      return index >= 0 && lines.splice(index, 1)[0].slice(prefix.length);
    }, `the backend to print "${prefix}"`);

  return {
    url: await takeLineAfter("Listening on "),
    dataDir,
    codeFor: (email) => takeLineAfter(`Sign-in code for ${email}: `),
    async stop() {
      server.kill();
      await exited;
      rmSync(dataDir, { recursive: true });
    },
  };
}

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(delimiter)
      .map((folder) => join(folder, "chromium"))
      .find(existsSync);
  if (!path) throw new Error("Install Chromium, or set CHROMIUM_PATH.");
  return path;
}

/** Opens the preview. Requests to anything but the backend never leave. */
export async function openApp(backend, { initScript, ...options } = {}) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    ...options,
  });
  const outsideRequests = [];
  await context.route(
    (url) => url.origin !== backend.url,
    (route) => {
      outsideRequests.push(route.request().url());
      return route.fulfill({ contentType: "text/html", body: "Partner page" });
    },
  );
  if (initScript) await context.addInitScript(initScript);
  const page = await context.newPage();
  await page.goto(backend.url);
  return { page, context, outsideRequests, close: () => browser.close() };
}

/** Goes from Welcome to Chat, and returns the address it used. */
export async function signIn(
  page,
  backend,
  email = `${randomUUID().slice(0, 8)}@example.com`,
) {
  await page.getByTestId("age-checkbox").click();
  await page.getByTestId("welcome-continue").click();
  await page.getByTestId("email-input").fill(email);
  await page.getByTestId("email-submit").click();
  await page.getByTestId("code-input").fill(await backend.codeFor(email));
  await page.getByTestId("quota-badge").waitFor();
  return email;
}

/** Types a message, waits for its answer to show, and returns that answer. */
export async function ask(page, text) {
  await page.getByTestId("message-input").fill(text);
  const [response] = await Promise.all([
    page.waitForResponse((reply) => reply.url().endsWith("/chat")),
    page.getByTestId("send-button").click(),
  ]);
  await page.getByTestId("thinking").waitFor({ state: "hidden" });
  return response.json();
}
