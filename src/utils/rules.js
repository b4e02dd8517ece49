export const MAX_MESSAGE_LENGTH = 1000;
export const TITLE_LENGTH = 40;
export const CODE_LENGTH = 6;
export const MAX_CODE_TRIES = 5;
export const UI_LANGUAGES = ["en", "it"];

/** In the order that Saved shows them. */
export const CATEGORIES = [
  "flight",
  "hotel",
  "tour",
  "transfer",
  "train",
  "bus",
  "car",
  "esim",
  "insurance",
  "luggage",
];

const MAX_EMAIL_LENGTH = 254;

export const isEmail = (text) => {
  const address = text.trim();
  return (
    address.length <= MAX_EMAIL_LENGTH &&
    /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(address)
  );
};
