import { MINUTE_MS } from '@certleaf/domain';
import { screen } from '@testing-library/react-native';

import { parseCodeInput } from '../../../src/domain/channels/verificationCode.js';
import { NOW_MS } from '../support/records.js';
import {
  createRefusingHandler,
  EMAIL,
  enterText,
  pressButton,
  renderChannels,
} from './support/renderChannels.js';

async function submitNewAddress(text, handlers) {
  const view = await renderChannels({ handlers });
  await pressButton('Add email');
  await enterText('Email address', text);
  await pressButton('Send code');
  return view;
}

async function renderVerification({ codeAgeMs = 0, handlers } = {}) {
  const channel = {
    ...EMAIL,
    verified: false,
    verifyCodeSentAt: NOW_MS - codeAgeMs,
  };
  const view = await renderChannels({ channels: [channel], handlers });
  await pressButton('Verify ops@example.com');
  return view;
}

test('a pasted address is cleaned, added and leads to its verification', async () => {
  await submitNewAddress(' Ops <Ops@Example.com> ');

  expect(screen.getByText(/We sent it to ops@example.com/)).toBeOnTheScreen();
});

test('an invalid address is explained and not sent', async () => {
  const { backend } = await submitNewAddress('ops@example');

  expect(screen.getByText(/Not a valid address/)).toBeOnTheScreen();
  expect(backend.getRequests('addEmail')).toEqual([]);
});

test('a rejected address keeps its text and names the cause', async () => {
  await submitNewAddress('opz@example.com', {
    addEmail: createRefusingHandler('codeNotSent', {
      failureCause: 'addressRejected',
    }),
  });

  expect(screen.getByText(/Check the spelling/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('opz@example.com')).toBeOnTheScreen();
});

test('a second try after a failure repeats the id', async () => {
  const { backend } = await submitNewAddress('ops@example.com', {
    addEmail: createRefusingHandler('serverError'),
  });

  await pressButton('Send code');

  const [firstRequest, secondRequest] = backend.getRequests('addEmail');
  expect(firstRequest.id).toEqual(expect.any(String));
  expect(secondRequest).toEqual(firstRequest);
});

test('a changed address leads to its verification', async () => {
  await renderChannels({ channels: [EMAIL] });
  await pressButton('ops@example.com, Verified');

  await enterText('Email address', 'new@example.com');
  await pressButton('Send code');

  expect(screen.getByText(/We sent it to new@example.com/)).toBeOnTheScreen();
});

test('the sixth digit verifies the address and returns to the list', async () => {
  const { backend } = await renderVerification();

  await enterText('Verification code', '481902');

  expect(backend.getRequests('verifyEmail')).toEqual([
    { channelId: EMAIL.id, code: '481902' },
  ]);
  expect(screen.getByLabelText('ops@example.com, Verified')).toBeOnTheScreen();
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
        verifyEmail: createRefusingHandler(reason, { remainingAttemptCount }),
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

  await pressButton('Send a new code');

  expect(screen.getByText(/It expires in 15 minutes/)).toBeOnTheScreen();
});

test.each([
  [' 481 902\n', '', '481902'],
  ['481902 is your Certleaf code', '', '481902'],
  ['４８１９０２', '', '481902'],
  ['48190', '481902', '48190'],
  ['4819027', '481902', '7'],
  ['481902123456', '481902', '123456'],
  ['48123456', '48', '123456'],
])(
  'parseCodeInput turns %j after %j into %j',
  (text, previousCode, expected) => {
    expect(parseCodeInput(text, previousCode)).toBe(expected);
  },
);
