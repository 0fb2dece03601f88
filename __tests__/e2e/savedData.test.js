import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { clearFirestore } from '../../dev/backend/client.js';
import {
  isBackendRunning,
  resetBackend,
  signInAnonymously,
  startBackend,
} from '../../dev/backend/index.js';
import { markSavedData } from '../../dev/backend/savedData.js';
import { PROJECT_ID } from '../../dev/emulators.js';

const backend = (await isBackendRunning()) ? null : await startBackend();
after(() => backend?.stop());

test('the reset before each test keeps the data of npm run dev', async t => {
  await resetBackend();
  t.after(() => clearFirestore(PROJECT_ID));
  const client = await signInAnonymously();
  await client.callFunction('addCertificate', { host: 'example.org' });
  await markSavedData();

  await assert.rejects(resetBackend(), /npm run dev/);

  const { certificates } = await client.callFunction('listCertificates');
  assert.equal(certificates.length, 1);
});
