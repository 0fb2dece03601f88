import axios from 'axios';
import { signInAnonymously } from 'firebase/auth';

import { createFakeStorage } from '../../../dev/fakes/storage.js';
import { createAuth } from '../../../src/adapters/auth.js';

jest.mock('firebase/auth', () => ({ signInAnonymously: jest.fn() }));

const KEYCHAIN_ERROR = new Error('OSStatus is -25308.');

function createAuthOn(identityStorage, currentUser = null) {
  return createAuth({
    crashReporter: { reportError() {} },
    firebaseAuth: {
      app: { options: { projectId: 'project' } },
      authStateReady() {},
      config: {},
      currentUser,
    },
    identityStorage,
    storage: createFakeStorage(),
  });
}

test('a phone that has only identityStorage signs in with its refresh token', async () => {
  jest.spyOn(axios, 'post').mockImplementation(async (_, body) => ({
    data: { id_token: `id-token of ${body.split('=').at(-1)}` },
  }));
  const auth = createAuthOn(createFakeStorage([['project', 'old-phone']]));

  expect(await auth.getIdToken()).toBe('id-token of old-phone');
});

test('no account is created while identityStorage is unreadable', async () => {
  const auth = createAuthOn({ getItem: () => Promise.reject(KEYCHAIN_ERROR) });

  await expect(auth.getIdToken()).rejects.toBe(KEYCHAIN_ERROR);

  expect(signInAnonymously).not.toHaveBeenCalled();
});

test('a failed write to identityStorage blocks no call', async () => {
  const auth = createAuthOn(
    { setItem: () => Promise.reject(KEYCHAIN_ERROR) },
    { refreshToken: 'refresh-token', getIdToken: () => 'id-token' },
  );

  expect(await auth.getIdToken()).toBe('id-token');
});
