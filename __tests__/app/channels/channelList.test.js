import { MINUTE_MS } from '@certleaf/domain';
import { screen } from '@testing-library/react-native';

import {
  mergeDeliveryPages,
  resolveRetryStatuses,
} from '../../../src/domain/channels/deliveryLog.js';
import { NOW_MS } from '../support/records.js';
import {
  buildDelivery,
  createRefusingHandler,
  EMAIL,
  pressButton,
  renderChannels,
  WEBHOOK,
} from './support/renderChannels.js';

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

function buildPage(ids, pageCursor) {
  return { deliveries: ids.map(id => buildDelivery({ id })), pageCursor };
}

test('each row names the state of its channel', async () => {
  await renderChannels({
    channels: [
      EMAIL,
      { ...EMAIL, id: 'email-2', address: 'new@example.com', verified: false },
      { ...WEBHOOK, enabled: false },
    ],
  });

  expect(screen.getByLabelText('ops@example.com, Verified')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('new@example.com, Not verified: gets no alerts'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('DingTalk, Turned off')).toBeOnTheScreen();
});

test('a list that failed to load can be retried', async () => {
  const { backend } = await renderChannels({
    handlers: { listChannels: createRefusingHandler('serverError') },
  });
  backend.handlers.listChannels = () => ({ channels: [EMAIL] });

  await pressButton('Try again');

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

test('with five addresses, the limit is named in place of Add email', async () => {
  await renderChannels({
    channels: [...'abcde'].map(id => ({ ...EMAIL, id })),
  });

  expect(screen.queryByLabelText('Add email')).toBeNull();
  expect(screen.getByText('5 is the limit')).toBeOnTheScreen();
});

test('a failed test names its cause and appears in the log', async () => {
  await renderChannels({
    channels: [WEBHOOK],
    handlers: { sendTestWebhook: () => ({ delivery: REJECTED_DELIVERY }) },
  });

  await pressButton('Send test to DingTalk');

  expect(
    screen.getByText(/^Test failed. Signature rejected/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Failed: DingTalk/)).toBeOnTheScreen();
});

test('a failed delivery opens the fix and the answer of the receiver', async () => {
  await renderChannels({ deliveries: [REJECTED_DELIVERY] });

  await pressButton(/^Failed: DingTalk/);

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
    pageCursor === 'older'
      ? buildPage(['a'], null)
      : buildPage(['c', 'b'], 'older');
  await renderChannels({ handlers: { listDeliveries } });

  await pressButton('Show older deliveries');

  expect(screen.getAllByText('Sent')).toHaveLength(3);
  expect(screen.queryByText('Show older deliveries')).toBeNull();
});

test('mergeDeliveryPages keeps a delivery that has moved off the newest page', () => {
  const page = mergeDeliveryPages(
    buildPage(['d', 'c'], 'after-c'),
    buildPage(['c', 'b', 'a'], 'after-a'),
  );

  expect(page).toEqual(buildPage(['d', 'c', 'b', 'a'], 'after-a'));
});

test('mergeDeliveryPages drops loaded pages that no longer adjoin the newest', () => {
  const newestPage = buildPage(['z', 'y'], 'after-y');

  expect(mergeDeliveryPages(newestPage, buildPage(['b', 'a'], null))).toEqual(
    newestPage,
  );
});

test('an attempt that was followed by another is no longer retrying', () => {
  const laterDelivery = buildDelivery({
    id: 'later',
    messageId: RETRYING_DELIVERY.messageId,
  });

  const deliveries = resolveRetryStatuses(
    [laterDelivery, RETRYING_DELIVERY],
    [WEBHOOK],
  );

  expect(deliveries.map(({ status }) => status)).toEqual(['sent', 'retried']);
});

test('an attempt for a removed channel is no longer retrying', () => {
  expect(resolveRetryStatuses([RETRYING_DELIVERY], [])[0].status).toBe(
    'failed',
  );
});
