import { working } from "./faults";

export const entries = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    "AccessibleAfterFirstUnlockThisDeviceOnly",
};

export const getGenericPassword = working(
  "keychain",
  ({ service }) => entries.get(service) ?? false,
);

export const setGenericPassword = working(
  "keychain",
  (username, password, { service }) => {
    entries.set(service, { username, password });
    return { service };
  },
);

export const resetGenericPassword = working("keychain", ({ service }) => {
  entries.delete(service);
  return true;
});
