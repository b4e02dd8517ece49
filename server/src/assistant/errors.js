/**
 * The message could not be answered, so its charge is due back.
 * `reason` is a fixed word or a status code: never text from the traveller or the model.
 */
export class ModelError extends Error {
  constructor(reason, { late = false } = {}) {
    super(`The model call failed: ${reason}`);
    this.name = "ModelError";
    this.reason = reason;
    this.late = late;
  }
}
