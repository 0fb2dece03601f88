import { LIMITS } from '@certleaf/domain';
import * as fileSystem from '@dr.pogodin/react-native-fs';
import { getDocumentAsync } from 'expo-document-picker';
import Share from 'react-native-share';

import { createFiles } from '../../../src/adapters/files.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const contentByPath = new Map();
  return {
    CachesDirectoryPath: '/cache',
    exists: async path => contentByPath.has(path),
    readFile: async path => contentByPath.get(path),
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

/** Makes the picker return asset, whose content "a.test" is stored at path. */
async function setPickedFile(path, asset) {
  await fileSystem.writeFile(path, 'a.test');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: path, name: 'My hosts.csv', size: 6, ...asset }],
  });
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

test.each([
  ['Android', 'content://files/raw%3A1', 'content://files/raw%3A1'],
  ['iOS', 'file:///tmp/My%20hosts.csv', 'file:///tmp/My hosts.csv'],
])('pickTextFile reads the URI that %s returns', async (_, uri, path) => {
  await setPickedFile(path, { uri });

  expect(await files.pickTextFile()).toEqual({
    fileName: 'My hosts.csv',
    text: 'a.test',
  });
});

test.each([
  ['keeps the original file', 'content://files/1', true],
  ['deletes the temporary copy', 'file:///tmp/hosts.csv', false],
])('pickTextFile %s', async (_, uri, expected) => {
  await setPickedFile(uri);

  await files.pickTextFile();

  expect(await fileSystem.exists(uri)).toBe(expected);
});

test('pickTextFile rejects a file over the size limit', async () => {
  await setPickedFile('content://files/1', {
    size: LIMITS.maxImportByteCount + 1,
  });

  await expect(files.pickTextFile()).rejects.toMatchObject({
    reason: 'tooLarge',
  });
});

test('pickTextFile resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickTextFile()).toBeNull();
});
