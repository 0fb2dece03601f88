import { isImportTooLarge } from '@certleaf/domain';

import { FileError } from '../../domain/errors/FileError.js';
import { parseBackup } from '../../domain/export/backup.js';

/**
 * Resolves to {fileName, text} of the file that the user picks, or null on
 * cancel. Rejects with a FileError if it is empty, too large or not UTF-8 text.
 */
export async function pickTextFile({ files }) {
  const file = await files.pickTextFile();
  if (file === null) {
    return null;
  }
  const { text } = file;
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new FileError('notText');
  }
  if (isImportTooLarge(text)) {
    throw new FileError('tooLarge');
  }
  if (text.trim() === '') {
    throw new FileError('emptyFile');
  }
  return file;
}

/** Resolves to the result of parseBackup with fileName, or null on cancel. */
export async function pickBackup(services) {
  try {
    const file = await pickTextFile(services);
    return file && { fileName: file.fileName, ...parseBackup(file.text) };
  } catch (error) {
    // The messages of these reasons give advice about lists and spreadsheets.
    const isUnreadable = ['notText', 'tooLarge'].includes(error.reason);
    throw isUnreadable ? new FileError('unreadableBackup') : error;
  }
}
