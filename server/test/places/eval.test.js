import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { scoreCase } from "../../scripts/eval/score.js";
import { startModelStandIn } from "../support/model-stand-in.js";

const SCRIPT = fileURLToPath(new URL("../../scripts/eval.js", import.meta.url));
const folder = mkdtempSync(join(tmpdir(), "eval-"));
after(() => rmSync(folder, { recursive: true }));

function evaluate(lines, env = {}) {
  writeFileSync(join(folder, "cases.jsonl"), lines.join("\n"));
  const args = [SCRIPT, "cases.jsonl", "--answers", "out.jsonl"];
  return promisify(execFile)(process.execPath, args, { cwd: folder, env });
}

const caseLine = (id, expect) =>
  JSON.stringify({
    id,
    text: "flights from Heathrow to Porto on 4 June",
    today: "2027-03-10",
    expect,
  });
const answered = {
  category: "flight",
  origin: "London, GB",
  destination: "Porto, PT",
  startDate: "2027-06-04",
  endDate: null,
  travellers: null,
};

test("every case is answered, and only labelled ones are scored", async () => {
  const { stdout } = await evaluate([
    caseLine("right", { category: "flight", origin: ["London"] }),
    caseLine("wrong", { category: "flight", startDate: null }),
    caseLine("unlabelled"),
  ]);
  assert.match(stdout, /Wholly right +50\.0% +\(1\/2\)/);
  assert.match(stdout, /Category +100\.0%/);
  const lines = readFileSync(join(folder, "out.jsonl"), "utf8").split("\n");
  assert.deepEqual(JSON.parse(lines[2]), {
    id: "unlabelled",
    language: "en",
    searches: [answered],
  });
});

test("the model is scored when one is set", async (t) => {
  const model = await startModelStandIn();
  t.after(() => model.close());
  const line = caseLine("one", { category: "flight" });
  const { stdout } = await evaluate([line], model.env);
  assert.match(stdout, /by the model .*\nWholly right +100\.0%/);
});

test("a bad file is refused with the line and the cause", async () => {
  await assert.rejects(evaluate([caseLine("fine"), '{"id":"x"}']), {
    code: 1,
    stderr: /cases\.jsonl, line 2: .*'text'/,
  });
  await assert.rejects(evaluate([]), { stderr: /holds no cases/ });
});

test("wholly right means exactly the expected searches, in any order", () => {
  const stay = { ...answered, category: "hotel", origin: null };
  const isRight = (expect, ...searches) =>
    scoreCase({ expect }, { searches }).whollyRight;
  const flight = { category: "flight", destination: ["Oporto", "PÓRTO"] };
  assert.ok(isRight([{ category: "hotel" }, flight], answered, stay));
  assert.ok(isRight({ category: null }));
  assert.ok(!isRight({ category: null }, answered));
  assert.ok(!isRight(flight, answered, stay));
  assert.ok(!isRight({ ...flight, originCountry: "CA" }, answered));
});
