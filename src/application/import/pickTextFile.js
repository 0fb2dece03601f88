import { isImportTooLarge } from '@certleaf/domain';

import { FileError } from '../../domain/errors/FileError.js';

/**
 * Resolves to the text of the file that the user picks, or null on cancel.
 * Rejects with a FileError if the file is empty, too large or not UTF-8 text.
 */
export async function pickTextFile({ files }) {
  const text = await files.pickText();
  if (text === null) {
    return null;
  }
  if (isImportTooLarge(text)) {
    throw new FileError('tooLarge');
  }
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new FileError('notText');
  }
  if (text.trim() === '') {
    throw new FileError('emptyFile');
  }
  return text;
}
