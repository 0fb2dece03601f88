import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';

import { createApi } from '../src/adapters/api.js';
import { createAuth } from '../src/adapters/auth.js';
import { getAuthUrl, getFunctionsUrl, PROJECT_ID } from './emulators.js';

/** Returns the production auth and API adapters for the emulators on host. */
export function connectToEmulators({ host, persistence, ...adapters }) {
  const firebaseApp = initializeApp({ apiKey: 'dev', projectId: PROJECT_ID });
  const firebaseAuth = initializeAuth(firebaseApp, { persistence });
  const authUrl = getAuthUrl(host);
  connectAuthEmulator(firebaseAuth, authUrl, { disableWarnings: true });

  const tokenUrl = `${authUrl}/securetoken.googleapis.com/v1/token`;
  const auth = createAuth({ ...adapters, firebaseAuth, tokenUrl });
  return {
    auth,
    api: createApi({ auth, functionsUrl: getFunctionsUrl(host) }),
  };
}
