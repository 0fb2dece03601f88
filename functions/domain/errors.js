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
