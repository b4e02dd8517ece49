/** An error that the traveller is told about: screens word its `code`. */
export class Failure extends Error {
  constructor(code, { cause, ...details } = {}) {
    super(cause?.message ?? code, { cause });
    this.code = code;
    this.details = details;
  }
}
