import { createHmac, randomBytes } from "node:crypto";
import {
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";

function storedSecret(dataDir) {
  const path = join(dataDir, "secret");
  if (!existsSync(path)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // A link appears whole or not at all, and never replaces the secret of a
    // process that started at the same moment.
    const draft = `${path}.${process.pid}`;
    const secret = randomBytes(32).toString("hex");
    writeFileSync(draft, secret, { mode: 0o600, flush: true });
    try {
      linkSync(draft, path);
    } catch (error) {
      if (error.code !== "EEXIST") throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(path, "utf8");
}

/** Gives a hash of JSON values that no copy of the database lets one reverse. */
export function createKeyedHash({ SECRET, DATA_DIR }) {
  const secret = SECRET ?? storedSecret(DATA_DIR);
  return (...parts) =>
    createHmac("sha256", secret)
      .update(JSON.stringify(parts))
      .digest("base64url");
}
