import { getEndpointErrorMessage } from '@certleaf/domain';
import { getErrorMessage } from './errorMessages.js';

const MESSAGES_BY_REASON = {
  emptyFile: 'This file is empty.',
  notText:
    'This file isn’t UTF-8 text. If it’s a spreadsheet, save it as “CSV UTF-8” first.',
  notBackup:
    'This file isn’t a Certleaf backup. For a list of domains, use Import.',
  damagedBackup: 'This backup is cut short or damaged, so nothing was changed.',
  newerBackup:
    'This backup is from a newer version of Certleaf. Update the app to restore it.',
};

/** A picked file whose content is refused. */
export class FileError extends Error {
  constructor(reason) {
    super(`File content refused with reason ${reason}`);
    this.name = 'FileError';
    this.reason = reason;
  }
}

/** Returns the text that the user sees for a FileError or any other error. */
export function getFileErrorMessage(error) {
  return (
    MESSAGES_BY_REASON[error.reason] ??
    getEndpointErrorMessage(error.reason) ??
    getErrorMessage(error)
  );
}
