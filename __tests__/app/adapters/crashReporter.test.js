import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '../../../src/adapters/crashReporter.js';

const sentryDsn = 'https://key@sentry.example.invalid/1';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('Sentry is not started without a DSN', () => {
  createCrashReporter({ sentryDsn: null });

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('an event is scrubbed before it is sent', () => {
  createCrashReporter({ sentryDsn });
  const [{ beforeSend }] = Sentry.init.mock.lastCall;

  expect(beforeSend({ message: 'example.com' }).message).toBe('[redacted]');
});

test('the sources that bypass scrubbing are turned off', () => {
  createCrashReporter({ sentryDsn });

  expect(Sentry.init.mock.lastCall[0]).toMatchObject({
    enableNativeCrashHandling: false,
    maxBreadcrumbs: 0,
  });
});

test('reportError passes the error to Sentry', () => {
  const error = new Error('Failed');

  createCrashReporter({ sentryDsn }).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
