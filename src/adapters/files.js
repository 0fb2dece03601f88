import {
  CachesDirectoryPath,
  copyFile,
  exists,
  pickFile,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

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
function getSharedPath(fileName) {
  return `${CachesDirectoryPath}/${fileName}`;
}

async function openShareSheet(path, mimeType) {
  await Share.open({
    url: `file://${path}`,
    type: mimeType,
    failOnCancel: false,
  });
}

export function createFiles() {
  return {
    async shareText({ fileName, mimeType, text }) {
      const path = getSharedPath(fileName);
      await writeFile(path, text, 'utf8');
      await openShareSheet(path, mimeType);
    },

    /** Shares a copy of the file at uri under the name fileName. */
    async shareFile({ uri, fileName, mimeType }) {
      const path = getSharedPath(fileName);
      // copyFile does not overwrite on iOS.
      if (await exists(path)) {
        await unlink(path);
      }
      await copyFile(uri, path);
      await openShareSheet(path, mimeType);
    },

    /** Resolves to the UTF-8 content of the chosen file, or null on cancel. */
    async pickText() {
      const [uri] = await pickFile({ mimeTypes: TEXT_MIME_TYPES });
      return uri ? readFile(uri, 'utf8') : null;
    },
  };
}
