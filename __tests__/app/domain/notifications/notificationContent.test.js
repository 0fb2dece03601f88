import { formatNotificationTitle } from '../../../../src/domain/notifications/notificationContent.js';

const HOST = 'checkout-api.payments.eu-north-1.fjord-logistics.example.com';

test.each([
  [443, HOST],
  [8443, 'checkout-api.payments.eu-nort…:8443'],
])('the title for a long host on port %d is "%s"', (port, expected) => {
  expect(formatNotificationTitle({ host: HOST, port })).toBe(expected);
});
