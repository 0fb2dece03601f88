import assert from 'node:assert/strict';

import { signInAnonymously } from '../../dev/backend/index.js';
import { fillField, pressButton } from '../../dev/driver/userActions.js';
import { testApp } from './support/testApp.js';

testApp('a recovery code moves a setup to a new phone', async ({ page }) => {
  const oldPhone = await signInAnonymously();
  await oldPhone.callFunction('addCertificate', { host: 'example.org' });
  const { recoveryCode } = await oldPhone.callFunction('createRecoveryCode');

  await pressButton(page, 'I have a recovery code');
  await fillField(page, 'Your recovery code', recoveryCode.toLowerCase());
  await pressButton(page, 'Move my setup here');

  await page.getByText('1 certificate and everything else moved').waitFor();
  await assert.rejects(oldPhone.callFunction('getInstallation'), {
    reason: 'notFound',
  });
});
