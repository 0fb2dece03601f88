import assert from 'node:assert/strict';

import {
  getButton,
  getCertificateRow,
  submitDomain,
} from '../../dev/driver/userActions.js';
import { setStandInHost } from '../../dev/servers/index.js';
import { testApp } from './support/testApp.js';

async function getOnlyCertificate(app) {
  const { certificates } = await app.callFunction('listCertificates');
  assert.equal(certificates.length, 1);
  return certificates[0];
}

testApp('acceptance 1: the first domain becomes one checked row', async app => {
  await submitDomain(app.page, 'example.org');

  await getCertificateRow(app.page, 'example.org:443')
    .getByText('OK')
    .waitFor();
  const counter = getButton(app.page, /slots used$/);
  assert.equal(await counter.innerText(), '1/3 used');
  assert.equal((await getOnlyCertificate(app)).status, 'ok');
});

testApp('acceptance 4: a custom port is saved and checked', async app => {
  // This stand-in refuses every port but 8443.
  await submitDomain(app.page, 'host:8443');

  await getCertificateRow(app.page, 'host:8443').getByText('OK').waitFor();
  assert.equal((await getOnlyCertificate(app)).port, 8443);
});

testApp('acceptance 5: Check now finds an expired certificate', async app => {
  await submitDomain(app.page, 'example.org');
  await getCertificateRow(app.page, 'example.org:443').click();
  setStandInHost('example.org', { daysLeft: -3 });

  await getButton(app.page, 'Check now').click();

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

testApp('acceptance 9: a changed certificate confirms the watch', async app => {
  const { page } = app;
  await app.grantProduct('pro');
  await app.syncNow();
  setStandInHost('example.org', { daysLeft: 20 });
  await submitDomain(page, 'example.org');
  await getCertificateRow(page, 'example.org:443').click();
  await getButton(page, 'Renewal').click();
  await page.getByText('Watching', { exact: true }).waitFor();

  setStandInHost('example.org', { daysLeft: 89 });
  await getButton(page, 'Recheck').click();

  await page.getByText('Confirmed', { exact: true }).waitFor();
  await page.getByText('Renewed with 20 days left').waitFor();
  await app.openRoute('Alerts');
  await getButton(page, /Renewed until/).waitFor();
  assert.equal((await getOnlyCertificate(app)).renewalWatch.state, 'confirmed');
});

testApp('a swipe pauses a certificate', async app => {
  await submitDomain(app.page, 'example.org');
  await app.swipeLeft(getCertificateRow(app.page, 'example.org:443'));

  await getButton(app.page, 'Pause').click();
  await app.page.getByText('Monitoring paused').waitFor();
  await app.syncNow();

  assert.equal((await getOnlyCertificate(app)).paused, true);
});
