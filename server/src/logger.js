/**
 * An error's message and fields can quote its input: a sentence, an address, a
 * key in a URL. So the log gets only its kind and where it was thrown.
 */
function describeError(error) {
  const afterMessage = String(error?.stack).replace(error?.message, "");
  return {
    type: error?.name,
    code: error?.code,
    at: afterMessage.match(/(?<=^ {4}at ).+/gm) ?? [],
  };
}

export const loggerOptions = (stream) => ({
  stream,
  level: "warn",
  serializers: { err: describeError },
  hooks: {
    // Given no text, pino would use the error's message.
    logMethod([first, text = "", ...rest], write) {
      const hasFields = typeof first === "object";
      write.apply(this, hasFields ? [first, text, ...rest] : [first]);
    },
  },
});
