import assert from 'node:assert/strict';

import { testApp } from './support/testApp.js';

const SAVED_HOSTS = ['a.example.org', 'b.example.org', 'c.example.org'];
const FOURTH_HOST = 'blog.example.net';

async function submitFourthCertificate(app) {
  for (const host of SAVED_HOSTS) {
    await app.callFunction('addCertificate', { host });
  }
  await app.syncNow();
  await app.page.getByRole('button', { name: 'Add certificate' }).click();
  await app.page
    .getByRole('textbox', { name: 'Domain or URL' })
    .fill(FOURTH_HOST);
  await app.page.getByLabel('Check and add').click();
}

async function listSavedHosts(app) {
  const { certificates } = await app.callFunction('listCertificates');
  return certificates.map(({ host }) => host).sort();
}

testApp(
  'acceptance 2: adding a fourth certificate opens the Store and saves nothing',
  async app => {
    await submitFourthCertificate(app);

    await app.page.getByRole('heading', { name: 'Store' }).waitFor();
    await app.page.getByText('All 3 slots are in use').waitFor();
    assert.deepEqual(await listSavedHosts(app), SAVED_HOSTS);
  },
);

testApp('buying a pack returns to the filled-in form', async app => {
  await submitFourthCertificate(app);

  await app.page.getByLabel('Buy 5 slots for $1.99').click();
  await app.page.getByLabel('Check and add').click();

  await app.page.getByText(`Now watching ${FOURTH_HOST}`).waitFor();
  assert.ok((await listSavedHosts(app)).includes(FOURTH_HOST));
});

testApp(
  'a purchase that quitting interrupted arrives on the next start',
  async app => {
    const removeFault = await app.injectFault('verifyPurchase', 'noResponse');
    await app.openRoute('Store');
    await Promise.all([
      app.page.waitForRequest(/verifyPurchase$/),
      app.page.getByLabel('Unlock PRO').click(),
    ]);
    await app.quit();
    await removeFault();

    await app.launch();

    await app.page.getByText('PRO added. Thank you!').waitFor();
    const { installation } = await app.callFunction('getInstallation');
    assert.equal(installation.proOwned, true);
  },
);
