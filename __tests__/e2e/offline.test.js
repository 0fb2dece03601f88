import assert from 'node:assert/strict';

import { waitUntil } from '../../dev/backend/index.js';
import { testApp } from './support/testApp.js';

testApp(
  'an offline edit survives a restart and reaches the backend',
  async app => {
    const expiryDaySwitch = app.page.getByRole('switch', {
      name: 'Alert on the expiry day',
    });
    await app.callFunction('addCertificate', { host: 'example.org' });
    await app.syncNow();
    await app.setOffline(true);
    await app.openRoute('Settings');
    await expiryDaySwitch.click();

    await app.launch();
    await app.openRoute('Settings');
    assert.equal(await expiryDaySwitch.isChecked(), false);
    await app.setOffline(false);

    await waitUntil(async () => {
      const { settings } = await app.callFunction('getInstallation');
      return settings.expiryDayAlert === false;
    });
  },
);
