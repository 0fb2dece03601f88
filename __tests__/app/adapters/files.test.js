import { LIMITS } from '@certleaf/domain';
import * as fileSystem from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { createFiles } from '../../../src/adapters/files.js';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const contentByPath = new Map();
  return {
    CachesDirectoryPath: '/cache',
    pickFile: jest.fn(),
    exists: async path => contentByPath.has(path),
    stat: async path => ({ size: contentByPath.get(path).length }),
    // On iOS, copyFile resolves a bookmark and readFile does not.
    readFile: async path => {
      if (path.startsWith('bookmark://')) {
        throw new Error(`ENOENT: no such file or directory, open '${path}'`);
      }
      return contentByPath.get(path);
    },
    writeFile: async (path, content) => contentByPath.set(path, content),
    unlink: async path => contentByPath.delete(path),
    copyFile: async (sourcePath, targetPath) => {
      if (contentByPath.has(targetPath)) {
        throw new Error(`${targetPath} exists`);
      }
      contentByPath.set(targetPath, contentByPath.get(sourcePath));
    },
  };
});

const files = createFiles();

async function setPickedFile(uri, text) {
  await fileSystem.writeFile(uri, text);
  fileSystem.pickFile.mockResolvedValue([uri]);
}

test('shareText shares a file from the cache directory', async () => {
  await files.shareText({ fileName: 'a.csv', mimeType: 'text/csv', text: 'ü' });

  expect(await fileSystem.readFile('/cache/a.csv')).toBe('ü');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/a.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('shareFile replaces an earlier file of the same name', async () => {
  await fileSystem.writeFile('/cache/report.pdf', 'old');
  await fileSystem.writeFile('file:///print/1.pdf', 'new');

  await files.shareFile({
    uri: 'file:///print/1.pdf',
    fileName: 'report.pdf',
    mimeType: 'application/pdf',
  });

  expect(await fileSystem.readFile('/cache/report.pdf')).toBe('new');
});

test.each(['content://documents/1', 'bookmark://Ym9vaw=='])(
  'pickText reads the picked URI %s',
  async uri => {
    await setPickedFile(uri, 'a.test');

    expect(await files.pickText()).toBe('a.test');
  },
);

test('pickText rejects a file over the size limit', async () => {
  await setPickedFile(
    'content://documents/1',
    'a'.repeat(LIMITS.maxImportByteCount + 1),
  );

  await expect(files.pickText()).rejects.toMatchObject({ reason: 'tooLarge' });
});

test('pickText resolves to null when the picker is cancelled', async () => {
  fileSystem.pickFile.mockResolvedValue([]);

  expect(await files.pickText()).toBeNull();
});
