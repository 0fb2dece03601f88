import {
  mergeDeliveryPages,
  resolveRetryStatuses,
} from '../../../../src/domain/channels/deliveryLog.js';
import {
  buildDelivery,
  buildDeliveryPage,
  WEBHOOK,
} from '../../support/channelRecords.js';

const RETRYING_DELIVERY = buildDelivery({ status: 'retrying' });

test('mergeDeliveryPages keeps a delivery that has moved off the newest page', () => {
  const page = mergeDeliveryPages(
    buildDeliveryPage(['d', 'c'], 'after-c'),
    buildDeliveryPage(['c', 'b', 'a'], 'after-a'),
  );

  expect(page).toEqual(buildDeliveryPage(['d', 'c', 'b', 'a'], 'after-a'));
});

test('mergeDeliveryPages drops loaded pages that no longer adjoin the newest', () => {
  const newestPage = buildDeliveryPage(['z', 'y'], 'after-y');

  expect(
    mergeDeliveryPages(newestPage, buildDeliveryPage(['b', 'a'], null)),
  ).toEqual(newestPage);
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
