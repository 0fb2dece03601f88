import { HOUR_MS } from '@certleaf/domain';

import { formatExpiry } from '../../../../src/domain/certificates/certificateText.js';
import { NOW_MS } from '../../support/records.js';

test.each([
  [47, 'Expires in 1 day'],
  [23, 'Expires within 24 hours'],
  [-0.5, 'Just expired'],
  [-1, 'Expired 1 hour ago'],
  [-48, 'Expired 48 hours ago'],
  [-60, 'Expired 3 days ago'],
])('formatExpiry with %d hours left is "%s"', (hoursLeft, expected) => {
  expect(formatExpiry(NOW_MS + hoursLeft * HOUR_MS, NOW_MS)).toBe(expected);
});
