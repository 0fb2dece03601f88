import assert from 'node:assert/strict';

import {
  getButton,
  getCertificateRow,
  pressButton,
  submitDomain,
} from '../../dev/driver/userActions.js';
import { setStandInHost } from '../../dev/servers/index.js';
import {
  getOnlyCertificate,
  seedCertificates,
} from './support/certificates.js';
import { testApp } from './support/testApp.js';

testApp(
  'acceptance 1: the first domain becomes one checked row',
  async app => {
    await submitDomain(app.page, 'example.org');
    await pressButton(app.page, 'Keep every reminder');

    await getCertificateRow(app.page, 'example.org:443')
      .getByText('OK')
      .waitFor();
    await getButton(app.page, /slots used$/)
      .getByText('1/3 used')
      .waitFor();
    assert.equal((await getOnlyCertificate(app)).status, 'ok');
  },
  { isFirstLaunch: true },
);

testApp('acceptance 4: a custom port is saved and checked', async app => {
  // This stand-in refuses every port but 8443.
  await submitDomain(app.page, 'host:8443');

  await getCertificateRow(app.page, 'host:8443').getByText('OK').waitFor();
  assert.equal((await getOnlyCertificate(app)).port, 8443);
});

testApp('acceptance 5: Check now finds an expired certificate', async app => {
  await seedCertificates(app, ['example.org']);
  await getCertificateRow(app.page, 'example.org:443').click();
  setStandInHost('example.org', { daysLeft: -3 });

  await pressButton(app.page, 'Check now');

  await app.page.getByText('Certificate expired', { exact: true }).waitFor();
  await app.page.getByText('High risk').waitFor();
  const { status, risk } = await getOnlyCertificate(app);
  assert.deepEqual({ status, risk }, { status: 'expired', risk: 'high' });
});

testApp('acceptance 6: a wildcard does not cover two labels', async app => {
  await submitDomain(app.page, 'x.y.a.com');

  await getCertificateRow(app.page, 'x.y.a.com:443').click();

  await app.page.getByText('Name doesn’t match').waitFor();
  await app.page.getByText('*.a.com', { exact: true }).first().waitFor();
  const { status, failureReason } = await getOnlyCertificate(app);
  assert.deepEqual(
    { status, failureReason },
    { status: 'invalid', failureReason: 'hostnameMismatch' },
  );
});
