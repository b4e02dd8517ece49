// A reader turns a setting's text into its value, or throws the cause.

export const matching = (pattern, cause) => (text) => {
  if (!pattern.test(text)) throw new Error(cause);
  return text;
};

const numberReader = (kind, pattern) => (min, max) => (text) => {
  const number = Number(text);
  if (!pattern.test(text) || number < min || number > max) {
    throw new Error(`must be a ${kind} from ${min} to ${max}`);
  }
  return number;
};

export const wholeNumber = numberReader("whole number", /^\d+$/);
export const decimalNumber = numberReader("number", /^\d*\.?\d+$/);

export const apiKey = matching(
  /^[!-~]+$/,
  "must be printable ASCII with no spaces",
);
