/**
 * A rejected request. code is an HttpsError code; reason and details reach the
 * app, which turns them into the user's words.
 */
export class RequestError extends Error {
  constructor(code, reason, message, details = {}) {
    super(message);
    this.name = 'RequestError';
    this.code = code;
    this.reason = reason;
    this.details = details;
  }
}

/** Returns the error of a check that must record nothing, and be repeated. */
export function createCheckerError(cause) {
  return new RequestError(
    'unavailable',
    'checkerUnavailable',
    `The checker is unavailable: ${cause}.`,
  );
}
