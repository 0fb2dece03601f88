/** A failed backend call. reason is the backend's, 'offline' or 'serverError'. */
export class ApiError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.reason = reason;
    this.details = details;
  }
}
