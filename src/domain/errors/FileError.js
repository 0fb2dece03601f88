/** A picked file whose content is rejected. */
export class FileError extends Error {
  constructor(reason) {
    super(`File content rejected with reason ${reason}`);
    this.name = 'FileError';
    this.reason = reason;
  }
}
