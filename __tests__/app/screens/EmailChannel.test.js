import { screen } from '@testing-library/react-native';

import { EMAIL } from '../support/channelRecords.js';
import { createErrorHandler } from '../support/handlers.js';
import { renderChannels } from './support/renderChannels.js';
import { enterText, pressLabel } from './support/userActions.js';

async function submitNewAddress(text, handlers) {
  const app = await renderChannels({ handlers });
  await pressLabel('Add email');
  await enterText('Email address', text);
  await pressLabel('Send code');
  return app;
}

async function renderSavedAddress() {
  const app = await renderChannels({ channels: [EMAIL] });
  await pressLabel(/^ops@example.com, Verified/);
  return app;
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
    addEmail: createErrorHandler('codeNotSent', {
      failureCause: 'addressRejected',
    }),
  });

  expect(screen.getByText(/Check the spelling/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('opz@example.com')).toBeOnTheScreen();
});

test('a second try after a failure repeats the id', async () => {
  const { backend } = await submitNewAddress('ops@example.com', {
    addEmail: createErrorHandler('serverError'),
  });

  await pressLabel('Send code');

  const [firstRequest, secondRequest] = backend.getRequests('addEmail');
  expect(firstRequest.id).toEqual(expect.any(String));
  expect(secondRequest).toEqual(firstRequest);
});

test('a changed address leads to its verification', async () => {
  await renderSavedAddress();

  await enterText('Email address', 'new@example.com');
  await pressLabel('Send code');

  expect(screen.getByText(/We sent it to new@example.com/)).toBeOnTheScreen();
});

test('a new name is saved without a new code', async () => {
  const { backend, getCurrentRoute } = await renderSavedAddress();

  await enterText('Name', 'On call');
  await pressLabel('Save email');

  expect(backend.getRequests('updateChannel')).toEqual([
    { channelId: EMAIL.id, name: 'On call' },
  ]);
  expect(getCurrentRoute().name).toBe('Channels');
});

test('Send test does not test the saved address while another is shown', async () => {
  const { backend } = await renderSavedAddress();

  await enterText('Email address', 'new@example.com');
  await pressLabel(/^Send test/);

  expect(screen.getByText(/^Verify the new address first/)).toBeOnTheScreen();
  expect(backend.getRequests('sendTestEmail')).toEqual([]);
});
