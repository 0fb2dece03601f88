import { MINUTE_MS } from '@certleaf/domain';
import { screen } from '@testing-library/react-native';

import {
  buildDelivery,
  buildDeliveryPage,
  EMAIL,
  WEBHOOK,
} from '../support/channelRecords.js';
import { createErrorHandler } from '../support/handlers.js';
import { NOW_MS } from '../support/records.js';
import { renderChannels } from './support/renderChannels.js';
import { pressLabel } from './support/userActions.js';

const REJECTED_DELIVERY = buildDelivery({
  status: 'failed',
  failureCause: 'signatureRejected',
  providerCode: 310000,
});
const RETRYING_DELIVERY = buildDelivery({
  status: 'retrying',
  failureCause: 'receiverError',
  httpCode: 503,
  nextAttemptAt: NOW_MS + 5 * MINUTE_MS,
});
const FAILING_WEBHOOK = {
  ...WEBHOOK,
  failure: { cause: 'webhookNotFound', at: NOW_MS - 5 * MINUTE_MS },
};

test('each row names the state of its channel', async () => {
  await renderChannels({
    channels: [
      EMAIL,
      { ...EMAIL, id: 'email-2', address: 'new@example.com', verified: false },
      { ...WEBHOOK, enabled: false },
    ],
  });

  expect(
    screen.getByLabelText('ops@example.com, Verified · all certificates'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('new@example.com, Not verified: gets no alerts'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('DingTalk, Turned off')).toBeOnTheScreen();
});

test('a row has the name, the service and the tags of its channel', async () => {
  await renderChannels({
    channels: [{ ...WEBHOOK, name: '#clients', tags: ['Acme', 'Birch'] }],
  });

  expect(
    screen.getByLabelText('#clients, DingTalk · Acme and Birch only'),
  ).toBeOnTheScreen();
});

test('a failing channel is marked and opens its cause', async () => {
  await renderChannels({ channels: [FAILING_WEBHOOK] });

  await pressLabel(/^DingTalk.*Failing$/);

  expect(
    screen.getByText(/^The last message failed 5 min ago. It was deleted/),
  ).toBeOnTheScreen();
});

test('a successful test removes the failure', async () => {
  await renderChannels({
    channels: [FAILING_WEBHOOK],
    handlers: { sendTestWebhook: () => ({ delivery: buildDelivery() }) },
  });
  await pressLabel(/Failing$/);

  await pressLabel('Send test to DingTalk');

  expect(screen.queryByText('Webhook not found')).toBeNull();
});

test('Settings counts the failing channels that are turned on', async () => {
  await renderChannels({
    routeName: 'Settings',
    channels: [
      EMAIL,
      FAILING_WEBHOOK,
      { ...FAILING_WEBHOOK, id: 'webhook-2', enabled: false },
    ],
  });

  expect(
    screen.getByLabelText('Email and webhooks, 1 failing'),
  ).toBeOnTheScreen();
});

test('a list that failed to load can be retried', async () => {
  const { backend } = await renderChannels({
    handlers: { listChannels: createErrorHandler('serverError') },
  });
  backend.handlers.listChannels = () => ({ channels: [EMAIL] });

  await pressLabel('Try again');

  expect(screen.getByText('ops@example.com')).toBeOnTheScreen();
});

test('offline, the cached list stays and its actions are disabled', async () => {
  const { goBack, openRoute, setOnline } = await renderChannels({
    channels: [EMAIL],
    deliveries: [buildDelivery()],
  });
  await goBack();
  await setOnline(false);

  await openRoute('Channels');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send test to ops@example.com')).toBeDisabled();
  expect(screen.getByLabelText('Add webhook')).toBeDisabled();
});

test('with 20 addresses, the limit is named in place of Add email', async () => {
  await renderChannels({
    channels: Array.from({ length: 20 }, (_, id) => ({ ...EMAIL, id })),
  });

  expect(screen.queryByLabelText('Add email')).toBeNull();
  expect(screen.getByText('20 is the limit')).toBeOnTheScreen();
});

test('a failed test names its cause and appears in the log', async () => {
  await renderChannels({
    channels: [WEBHOOK],
    handlers: { sendTestWebhook: () => ({ delivery: REJECTED_DELIVERY }) },
  });

  await pressLabel('Send test to DingTalk');

  expect(
    screen.getByText(/^Test failed. Signature rejected/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Failed: DingTalk/)).toBeOnTheScreen();
});

test('a failed delivery opens the fix and the answer of the receiver', async () => {
  await renderChannels({ deliveries: [REJECTED_DELIVERY] });

  await pressLabel(/^Failed: DingTalk/);

  expect(screen.getByText(/Copy the signing secret/)).toBeOnTheScreen();
  expect(screen.getByText('HTTP 200 · error 310000')).toBeOnTheScreen();
});

test('a retrying delivery names the time of its next attempt', async () => {
  await renderChannels({
    channels: [WEBHOOK],
    deliveries: [RETRYING_DELIVERY],
  });

  expect(
    screen.getByLabelText(/^Retrying: .*next try in 5 min/),
  ).toBeOnTheScreen();
});

test('older deliveries are appended to the log', async () => {
  const listDeliveries = ({ pageCursor }) =>
    pageCursor === 'page-2'
      ? buildDeliveryPage(['a'], null)
      : buildDeliveryPage(['c', 'b'], 'page-2');
  await renderChannels({ handlers: { listDeliveries } });

  await pressLabel('Show older deliveries');

  expect(screen.getAllByText('Sent')).toHaveLength(3);
  expect(screen.queryByText('Show older deliveries')).toBeNull();
});
