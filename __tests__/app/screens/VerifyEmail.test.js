import { MINUTE_MS } from '@certleaf/domain';
import { screen } from '@testing-library/react-native';

import { EMAIL } from '../support/channelRecords.js';
import { createErrorHandler } from '../support/handlers.js';
import { NOW_MS } from '../support/records.js';
import { renderChannels } from './support/renderChannels.js';
import { enterText, pressLabel } from './support/userActions.js';

async function renderVerification({ codeAgeMs = 0, handlers } = {}) {
  const channel = {
    ...EMAIL,
    verified: false,
    verifyCodeSentAt: NOW_MS - codeAgeMs,
  };
  const app = await renderChannels({ channels: [channel], handlers });
  await pressLabel('Verify ops@example.com');
  return app;
}

test('the sixth digit verifies the address and returns to the list', async () => {
  const { backend } = await renderVerification();

  await enterText('Verification code', '481902');

  expect(backend.getRequests('verifyEmail')).toEqual([
    { channelId: EMAIL.id, code: '481902' },
  ]);
  expect(screen.getByLabelText(/^ops@example.com, Verified/)).toBeOnTheScreen();
});

test.each([
  ['wrongCode', 4, 'That code isn’t right. 4 tries left.'],
  ['wrongCode', 0, 'Too many wrong tries. Send a new code.'],
  ['codeExpired', undefined, 'That code has expired. Send a new one.'],
])(
  '%s with %s attempts left is explained',
  async (reason, remainingAttemptCount, expectedText) => {
    await renderVerification({
      handlers: {
        verifyEmail: createErrorHandler(reason, { remainingAttemptCount }),
      },
    });

    await enterText('Verification code', '481902');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a new code is not offered during the first minute', async () => {
  await renderVerification();

  expect(screen.getByLabelText('Send a new code in 60 s')).toBeDisabled();
});

test('a new code replaces an expired one', async () => {
  await renderVerification({ codeAgeMs: 15 * MINUTE_MS });
  expect(screen.getByText(/It has expired/)).toBeOnTheScreen();

  await pressLabel('Send a new code');

  expect(screen.getByText(/It expires in 15 minutes/)).toBeOnTheScreen();
});
