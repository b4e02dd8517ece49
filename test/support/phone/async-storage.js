import { working } from "./faults";

export const items = new Map();

const call = (operation) => working("asyncStorage", operation);

export default {
  getItem: call((key) => items.get(key) ?? null),
  setItem: call((key, value) => items.set(key, value)),
  removeItem: call((key) => items.delete(key)),
  multiSet: call((pairs) => pairs.forEach((pair) => items.set(...pair))),
  multiRemove: call((keys) => keys.forEach((key) => items.delete(key))),
};
