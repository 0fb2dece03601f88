import { LIMITS } from '@certleaf/domain';
import {
  CachesDirectoryPath,
  copyFile,
  exists,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { getDocumentAsync } from 'expo-document-picker';
import Share from 'react-native-share';

import { FileError } from '../domain/errors/FileError.js';

// Android file providers report CSV, JSON and YAML under any of these types.
const TEXT_MIME_TYPES = [
  'application/csv',
  'application/json',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/yaml',
  'text/*',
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

async function readPickedFile({ uri, name, size }) {
  // uri is a content URI on Android. On iOS it is the percent-encoded URL of a
  // temporary copy, and the file functions decode no URLs.
  const isTemporaryCopy = uri.startsWith('file://');
  const path = isTemporaryCopy ? decodeURIComponent(uri) : uri;
  try {
    // readFile would load a file of any size into memory.
    if (size > LIMITS.maxImportByteCount) {
      throw new FileError('tooLarge');
    }
    return { fileName: name, text: await readFile(path, 'utf8') };
  } finally {
    if (isTemporaryCopy) {
      await unlink(path);
    }
  }
}

export function createFiles() {
  return {
    async shareText({ fileName, mimeType, text }) {
      const path = getCachePath(fileName);
      await writeFile(path, text, 'utf8');
      await openShareSheet(path, mimeType);
    },

    /** Unlike shareText, it leaves no file on the phone. */
    async shareMessage(message) {
      await Share.open({ message, failOnCancel: false });
    },

    /** Shares a copy of the file at uri under the name fileName. */
    async shareFile({ uri, fileName, mimeType }) {
      await openShareSheet(await copyToCache(uri, fileName), mimeType);
    },

    /** Resolves to {fileName, text} of the chosen file, or null on cancel. */
    async pickTextFile() {
      const { canceled, assets } = await getDocumentAsync({
        type: TEXT_MIME_TYPES,
        // Android would copy a file of any size on its main thread.
        copyToCacheDirectory: false,
      });
      return canceled ? null : readPickedFile(assets[0]);
    },
  };
}
