import { LIMITS } from '@certleaf/domain';
import {
  CachesDirectoryPath,
  copyFile,
  exists,
  pickFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { FileError } from '../domain/errors/FileError.js';

// Android file providers report CSV and JSON files under any of these types.
const TEXT_MIME_TYPES = [
  'application/json',
  'application/octet-stream',
  'text/comma-separated-values',
  'text/csv',
  'text/markdown',
  'text/plain',
  'text/tab-separated-values',
];

// The FileProvider of react-native-share exposes only the cache directory.
function getCachePath(fileName) {
  return `${CachesDirectoryPath}/${fileName}`;
}

/** Resolves to the path of the copy. */
async function copyToCache(uri, fileName) {
  const path = getCachePath(fileName);
  // copyFile does not overwrite on iOS.
  if (await exists(path)) {
    await unlink(path);
  }
  await copyFile(uri, path);
  return path;
}

async function openShareSheet(path, mimeType) {
  await Share.open({
    url: `file://${path}`,
    type: mimeType,
    failOnCancel: false,
  });
}

async function readPickedText(uri) {
  // On iOS, uri is a bookmark, which copyFile resolves and readFile does not.
  const path = await copyToCache(uri, 'picked-file');
  try {
    // readFile would load a file of any size into memory.
    if ((await stat(path)).size > LIMITS.maxImportByteCount) {
      throw new FileError('tooLarge');
    }
    return await readFile(path, 'utf8');
  } finally {
    await unlink(path);
  }
}

export function createFiles() {
  return {
    async shareText({ fileName, mimeType, text }) {
      const path = getCachePath(fileName);
      await writeFile(path, text, 'utf8');
      await openShareSheet(path, mimeType);
    },

    /** Shares a copy of the file at uri under the name fileName. */
    async shareFile({ uri, fileName, mimeType }) {
      await openShareSheet(await copyToCache(uri, fileName), mimeType);
    },

    /** Resolves to the UTF-8 content of the chosen file, or null on cancel. */
    async pickText() {
      const [uri] = await pickFile({ mimeTypes: TEXT_MIME_TYPES });
      return uri ? readPickedText(uri) : null;
    },
  };
}
