/**
 * A "no" that the caller can act on, as opposed to a bug or an outage.
 * The app shows `code` in the user's language; `message` is for API clients and logs.
 */
export class Refusal extends Error {
  constructor(code, message, fields) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.fields = fields;
  }
}

export function refuse(code, message, fields) {
  throw new Refusal(code, message, fields);
}

export function refuseField(path, code, message) {
  refuse(code, message, [{ path, code, message }]);
}
