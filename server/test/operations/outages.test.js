import assert from "node:assert/strict";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { test } from "node:test";
import { sql } from "kysely";
import { SECOND } from "../../src/durations.js";
import { tally, times, until } from "../support/api-client.js";
import { startModel, startWithModel } from "../support/backend.js";
import { spawnServer } from "../support/server-process.js";
import {
  cleanUp,
  freshStorage,
  TEST_DATABASE_URL,
} from "../support/storage.js";

const onPostgres = { skip: !TEST_DATABASE_URL && "needs TEST_DATABASE_URL" };
const onSqlite = { skip: Boolean(TEST_DATABASE_URL) && "is about SQLite" };

function assertOverloaded({ status, outcome, headers }) {
  assert.deepEqual([status, outcome], [503, "overloaded"]);
  assert.ok(headers["retry-after"] > 0);
}

/** A backend that reaches PostgreSQL through a line the test can cut or mute. */
async function startBehindLine(t) {
  const storage = await freshStorage(t);
  const url = new URL(storage.DATABASE_URL);
  const { hostname, port } = url;
  const sockets = [];
  const line = {
    isUp: true,
    cut() {
      line.isUp = false;
      sockets.forEach((socket) => socket.destroy());
    },
    mute: () => sockets.forEach((socket) => socket.unpipe()),
  };
  const relay = createServer((near) => {
    if (!line.isUp) return near.destroy();
    const far = connect(port || 5432, hostname);
    sockets.push(near, far);
    for (const socket of [near, far]) socket.on("error", () => {});
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  cleanUp(t, () => {
    line.cut();
    relay.close();
  });
  url.host = `127.0.0.1:${relay.address().port}`;
  storage.DATABASE_URL = url.href;
  return { line, ...(await startWithModel(t, { storage })) };
}

test("past MAX_OPEN_CHATS a message gets 503, uncharged, until there is room", async (t) => {
  const { model, traveller } = await startWithModel(t, {
    env: { MAX_OPEN_CHATS: "2" },
  });
  const release = model.hold();
  const open = times(2, () => traveller.chat());
  await until(() => model.calls.length === 2);
  assertOverloaded(await traveller.chat());

  release();
  assert.deepEqual(tally(await open), { 200: 2 });
  assert.equal((await traveller.chat()).body.remaining, 27);
});

test(
  "with PostgreSQL away the API says 503, and then recovers",
  onPostgres,
  async (t) => {
    const { line, model, backend, traveller } = await startBehindLine(t);
    const release = model.hold();
    const caught = traveller.chat();
    await until(() => model.calls.length === 1);
    line.cut();
    release();

    assertOverloaded(await caught);
    assertOverloaded(await traveller.chat());
    assertOverloaded(await traveller.refresh());
    assertOverloaded(await backend.requestCode("ada@example.com"));
    assertOverloaded(await backend.call("GET /health"));

    line.isUp = true;
    backend.clock.advance(35 * SECOND);
    assert.equal((await backend.call("GET /health")).status, 200);
    assert.equal((await traveller.chat()).body.remaining, 29);
  },
);

test(
  "a connection on which PostgreSQL falls silent is replaced",
  onPostgres,
  async (t) => {
    const { line, traveller } = await startBehindLine(t);
    line.mute();
    assertOverloaded(await traveller.quota());
    assert.equal(await until(traveller.remaining), 30);
  },
);

test(
  "while SQLite cannot be written the API says 503, and then recovers",
  onSqlite,
  async (t) => {
    const { model, backend, traveller } = await startWithModel(t);
    await sql`pragma query_only = on`.execute(backend.app.db);
    assertOverloaded(await traveller.chat());
    assert.equal(model.calls.length, 0);
    await sql`pragma query_only = off`.execute(backend.app.db);
    assert.equal((await traveller.chat()).body.remaining, 29);
  },
);

test("on SIGTERM open messages are answered, new ones refused, and the exit is clean", async (t) => {
  const model = await startModel(t);
  const server = await spawnServer({
    ...(await freshStorage(t)),
    ...model.env,
  });
  cleanUp(t, () => server.stop("SIGKILL"));
  const traveller = await server.signIn();
  // Browsers open connections that they never use.
  connect(new URL(server.url).port, "127.0.0.1").on("error", () => {});
  const release = model.hold();
  const open = traveller.chat();
  await until(() => model.calls.length === 1);

  const exitCode = server.stop();
  await until(async () => (await server.call("GET /health")).status === 503);
  assertOverloaded(await traveller.chat());
  release();
  assert.equal((await open).body.remaining, 29);
  assert.equal(await exitCode, 0);
});
