import { after, test } from 'node:test';

import { startDriver } from '../../../dev/driver/index.js';

// The first call of a function starts its process, which is slow under load.
const ACTION_TIMEOUT_MS = 60_000;

const driver = await startDriver();
after(() => driver.stop());

/** Declares a test that drives a fresh installation on a reset backend. */
export function testApp(name, script, options) {
  test(name, () =>
    driver.runApp(app => {
      app.page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      return script(app);
    }, options),
  );
}
