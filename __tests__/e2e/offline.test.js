import assert from 'node:assert/strict';

import { HOUR_MS } from '@certleaf/domain';

import { waitUntil } from '../../dev/backend/index.js';
import {
  getButton,
  getCertificateRow,
  pressButton,
} from '../../dev/driver/userActions.js';
import { getAuthUrl } from '../../dev/emulators.js';
import { IDENTITY_KEY_PREFIX } from '../../dev/fakes/identityStorage.js';
import {
  getOnlyCertificate,
  seedCertificates,
} from './support/certificates.js';
import { testApp } from './support/testApp.js';

const ACCOUNTS_URL = `${getAuthUrl()}/identitytoolkit.googleapis.com/v1/accounts`;

/** Returns the locator of the new certificate's row. */
async function seedRow(app) {
  await seedCertificates(app, ['example.org']);
  return getCertificateRow(app.page, 'example.org:443');
}

/** Returns the uid in the ID token that the app would send now. */
async function getAppUid(app) {
  const idToken = await app.page.evaluate(() => window.certleaf.getIdToken());
  const [, payload] = idToken.split('.');
  return JSON.parse(Buffer.from(payload, 'base64url')).sub;
}

testApp('an offline launch shows the cached list and its age', async app => {
  const row = await seedRow(app);
  await app.quit();
  await app.setOffline(true);
  await app.advanceClock(2 * HOUR_MS);

  await app.launch();

  await app.page.getByText('Last synced 2 hours ago').waitFor();
  await row.waitFor();
  assert.ok(await getButton(app.page, 'Import a list').isDisabled());
});

testApp('an offline pause is sent after a restart', async app => {
  const row = await seedRow(app);
  await app.setOffline(true);
  await app.syncNow();
  await app.page.getByText('You’re offline').waitFor();
  await app.swipeLeft(row);
  await pressButton(app.page, 'Pause');
  await app.page.getByText('1 change will sync').waitFor();

  await app.launch();
  await app.page.getByText('1 change will sync').waitFor();
  await app.setOffline(false);

  await waitUntil(async () => (await getOnlyCertificate(app)).paused);
});

testApp('a delete whose response was lost is safely repeated', async app => {
  const row = await seedRow(app);
  const removeFault = app.injectFault('deleteCertificates', 'lostResponse');
  await app.swipeLeft(row);
  await pressButton(app.page, 'Delete');
  await pressButton(app.page.getByRole('alertdialog'), 'Delete');
  await app.page.getByText('1 change will sync').waitFor();

  removeFault();
  await app.syncNow();

  const { certificates, queuedEdits } = await app.evaluateServices(
    ({ localStore }) => localStore.getOptimisticData(),
  );
  assert.deepEqual(
    { certificates, queuedEdits },
    { certificates: [], queuedEdits: [] },
  );
  assert.equal(await app.page.getByText('Couldn’t delete').count(), 0);
});

testApp(
  'a first launch without a network recovers by itself',
  async app => {
    const offlineBanner = app.page.getByText('You’re offline');
    await offlineBanner.waitFor();

    await app.setOffline(false);

    await offlineBanner.waitFor({ state: 'hidden' });
    assert.ok(await getButton(app.page, 'Add domain').isEnabled());
  },
  { isOffline: true },
);

testApp('the uid survives a 503 from the Auth service at launch', async app => {
  const expectedUid = await getAppUid(app);
  await app.page.route(`${ACCOUNTS_URL}:lookup*`, route =>
    route.fulfill({ status: 503, json: { error: { message: 'UNAVAILABLE' } } }),
  );

  await app.launch();

  assert.equal(await getAppUid(app), expectedUid);
});

testApp(
  'the uid survives a restore that has only the identity storage',
  async app => {
    const expectedUid = await getAppUid(app);
    await app.quit();
    await app.page.evaluate(prefix => {
      Object.keys(window.localStorage)
        .filter(key => !key.startsWith(prefix))
        .forEach(key => window.localStorage.removeItem(key));
    }, IDENTITY_KEY_PREFIX);

    await app.launch();

    assert.equal(await getAppUid(app), expectedUid);
  },
);

testApp('a deleted account is replaced at launch', async app => {
  const deletedUid = await getAppUid(app);
  await app.quit();
  await app.page.request.post(`${ACCOUNTS_URL}:delete?key=dev`, {
    data: { idToken: await app.getIdToken() },
  });

  await app.launch();

  assert.notEqual(await getAppUid(app), deletedUid);
});
