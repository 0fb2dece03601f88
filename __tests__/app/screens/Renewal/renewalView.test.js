import { DAY_MS } from '@certleaf/domain';

import { getWatchAppearance } from '../../../../src/screens/Renewal/renewalView.js';
import { buildCertificateView, NOW_MS } from '../../support/records.js';

test.each([
  [60, { state: 'idle' }, 'No renewal due'],
  [16, { state: 'idle' }, 'Renewal due'],
  [-2, { state: 'idle' }, 'Renewal due'],
  [
    30,
    { state: 'confirmed', confirmedAt: NOW_MS - 60 * DAY_MS },
    'Renewal due',
  ],
  [6, { state: 'confirmed', confirmedAt: NOW_MS }, 'Renewal complete'],
  [16, { state: 'stalled', startedBy: 'automatic' }, 'Not renewed yet'],
  [16, { state: 'stalled', startedBy: 'user' }, 'Renewal not confirmed'],
])(
  'with %i days left, the watch %j is titled "%s"',
  (daysLeft, renewalWatch, expected) => {
    const certificate = buildCertificateView({ daysLeft, renewalWatch });

    expect(getWatchAppearance(certificate).title).toBe(expected);
  },
);
