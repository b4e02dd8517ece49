import { buildApp } from "../../src/app.js";
import { readSettings } from "../../src/settings.js";
import { createApiClient } from "./api-client.js";
import { startModelStandIn } from "./model-stand-in.js";
import { cleanUp, freshStorage } from "./storage.js";

export function createClock(start = "2027-03-01T12:00:00Z") {
  let time = new Date(start).getTime();
  return {
    now: () => new Date(time),
    advance: (ms) => (time += ms),
  };
}

/**
 * Starts the real backend in this process, on a free port, with a clock that
 * moves only when told. Pass another's `storage` and `clock` for a second instance.
 */
export async function startBackend(
  t,
  { env, storage, clock = createClock(), ...options } = {},
) {
  storage ??= await freshStorage(t);
  const printed = [];
  const logged = [];
  const app = await buildApp({
    env: readSettings({ PREVIEW_DIR: "no-preview", ...storage, ...env }),
    now: clock.now,
    print: (line) => printed.push(line),
    logStream: { write: (line) => logged.push(line) },
    ...options,
  });
  cleanUp(t, () => app.close());
  const url = await app.listen({ port: 0, host: "127.0.0.1" });
  return { ...createApiClient(url, printed), app, storage, clock, logged };
}

/** A model whose answers the test steers, through `respond` or `hold()`. */
export async function startModel(t) {
  const model = await startModelStandIn({
    respond: (body) => model.respond?.(body),
  });
  cleanUp(t, () => model.close());

  /** Holds calls until the function it returns is given their answer. */
  model.hold = () => {
    let release;
    const answer = new Promise((resolve) => (release = resolve));
    model.respond = () => answer;
    return (chosen) => {
      model.respond = undefined;
      release(chosen);
    };
  };
  return model;
}

/** A backend with a model, and a traveller signed in to it. */
export async function startWithModel(t, { env, ...options } = {}) {
  const model = await startModel(t);
  const backend = await startBackend(t, {
    env: { ...model.env, ...env },
    ...options,
  });
  return { model, backend, traveller: await backend.signIn() };
}
