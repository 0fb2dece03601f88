import assert from 'node:assert/strict';

import {
  pressAndAwaitCall,
  pressButton,
  submitDomain,
} from '../../dev/driver/userActions.js';
import { listSavedHosts, seedCertificates } from './support/certificates.js';
import { testApp } from './support/testApp.js';

const SAVED_HOSTS = ['a.example.org', 'b.example.org', 'c.example.org'];
const FOURTH_HOST = 'blog.example.net';

testApp('acceptance 2: a fourth certificate opens the Store', async app => {
  await seedCertificates(app, SAVED_HOSTS);

  await submitDomain(app.page, FOURTH_HOST);

  await app.page.getByRole('heading', { name: 'Store' }).waitFor();
  await app.page.getByText('All 3 slots are in use').waitFor();
  assert.deepEqual(await listSavedHosts(app), SAVED_HOSTS);
});

testApp('buying a pack returns to the filled-in form', async app => {
  await seedCertificates(app, SAVED_HOSTS);
  await submitDomain(app.page, FOURTH_HOST);

  await pressButton(app.page, 'Buy 5 slots for $1.99');
  await pressButton(app.page, 'Check and add');

  await app.page.getByText(`Now watching ${FOURTH_HOST}`).waitFor();
  assert.ok((await listSavedHosts(app)).includes(FOURTH_HOST));
});

testApp('an interrupted purchase arrives at the next launch', async app => {
  const removeFault = app.injectFault('verifyPurchase', 'noResponse');
  await app.openRoute('Store');
  await Promise.all([
    app.page.waitForRequest(/verifyPurchase$/),
    pressButton(app.page, /^Unlock PRO/),
  ]);
  await app.quit();
  removeFault();

  await app.launch();

  await app.page.getByText('PRO added. Thank you!').waitFor();
  const { installation } = await app.callFunction('getInstallation');
  assert.equal(installation.proOwned, true);
});

testApp(
  'after Delete cloud data, an import can use the kept slots',
  async app => {
    const { page } = app;
    await app.grantProduct('slots_100');
    await app.callFunction('deleteCloudData');
    await app.syncNow();
    await app.openRoute('Import');

    await page
      .getByRole('textbox')
      .fill([...'abcdef'].map(name => `${name}.example.org`).join('\n'));
    await pressAndAwaitCall(page, 'Import 6 domains', 'importBatch');

    assert.equal((await listSavedHosts(app)).length, 6);
  },
);
