import { after, test } from 'node:test';

import { startDriver } from '../../../dev/driver/index.js';

const driver = await startDriver();
after(() => driver.stop());

/** Declares a test that drives a fresh installation on a reset backend. */
export function testApp(name, script, options) {
  test(name, () => driver.runApp(script, options));
}
