/** A picked file whose content is refused. */
export class FileError extends Error {
  constructor(reason) {
    super(`File content refused with reason ${reason}`);
    this.name = 'FileError';
    this.reason = reason;
  }
}
