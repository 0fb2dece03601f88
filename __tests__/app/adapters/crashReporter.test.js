// These tests run Sentry's own JavaScript, which without its native module
// sends each report with fetch.
import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '../../../src/adapters/crashReporter.js';

const sentryDsn = 'https://key@sentry.example.invalid/1';

jest.mock('@sentry/react-native', () => {
  // The package leaves intervals running, which would keep Jest from exiting.
  global.setInterval = jest.fn();
  return jest.requireActual('@sentry/react-native');
});

global.fetch = jest.fn(async () => ({ status: 200, headers: new Map() }));

afterEach(async () => {
  await Sentry.close();
  fetch.mockClear();
});

async function getSentText() {
  await Sentry.flush();
  return fetch.mock.calls.map(([, { body }]) => body).join();
}

test('nothing is sent without a DSN', async () => {
  createCrashReporter({ sentryDsn: null }).reportError(new Error('Failed'));

  expect(await getSentText()).toBe('');
});

test('a host in the message of an error is redacted', async () => {
  const crashReporter = createCrashReporter({ sentryDsn });

  crashReporter.reportError(new Error('Cannot check shop.example.com'));

  expect(await getSentText()).toContain('"Cannot check [redacted]"');
});

test('a report contains no breadcrumb', async () => {
  const crashReporter = createCrashReporter({ sentryDsn });
  Sentry.addBreadcrumb({ message: 'Opened shop.example.com' });

  crashReporter.reportError(new Error('Rendering failed'));

  const sentText = await getSentText();
  expect(sentText).toContain('Rendering failed');
  expect(sentText).not.toContain('shop.example.com');
});
