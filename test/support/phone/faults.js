/** Parts that fail for now: "sqlite", "keychain" or "asyncStorage". */
export const broken = new Set();

export const working =
  (part, operation) =>
  async (...args) => {
    if (broken.has(part)) throw new Error(`${part} is broken`);
    return operation(...args);
  };
