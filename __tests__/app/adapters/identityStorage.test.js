import { Platform } from 'react-native';

import { createIdentityStorage } from '../../../src/adapters/identityStorage.js';

const mockTextByPath = new Map();

jest.mock('expo', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  exists: async path => mockTextByPath.has(path),
  mkdir: async () => {},
  readFile: async path => mockTextByPath.get(path),
  writeFile: async (path, text) => mockTextByPath.set(path, text),
}));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockTextByPath.clear();
});

test('Android stores a value in the directory that the backup rules include', async () => {
  await createIdentityStorage().setItem('project', 'refresh-token');

  expect([...mockTextByPath]).toEqual([
    ['/files/identity/project', 'refresh-token'],
  ]);
});

test('Android reads null before a value is stored', async () => {
  expect(await createIdentityStorage().getItem('project')).toBeNull();
});
