import { DAY_MS, HOUR_MS } from '@certleaf/domain';
import fc from 'fast-check';

import { createFakeLeaf, START_MS } from '../../../support/probeResults.js';

export const RUN_OPTIONS = { seed: 20270101, numRuns: 200 };

const reminderDaysArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: 40 }), {
  maxLength: 5,
});

// The half hour keeps an expiry out of the seconds that a check takes.
export const leafArbitrary = fc
  .record({
    hoursLeft: fc.integer({ min: -24, max: 70 * 24 }),
    lifetimeDays: fc.constantFrom(1, 7, 45, 64, 90, 365),
    findings: fc.constantFrom(
      [],
      [],
      ['unknownRoot'],
      ['hostnameMismatch'],
      ['selfSigned', 'hostnameMismatch'],
    ),
    intermediateDaysLeft: fc.constantFrom(2000, 2000, 20),
  })
  .map(({ hoursLeft, lifetimeDays, ...options }) =>
    createFakeLeaf({
      ...options,
      notAfter: START_MS + (hoursLeft + 0.5) * HOUR_MS,
      lifetimeMs: lifetimeDays * DAY_MS,
    }),
  );

/** The leaves that a timeline can serve; null is a timeout. */
export const leafPoolArbitrary = fc.tuple(
  leafArbitrary,
  leafArbitrary,
  leafArbitrary,
  fc.constant(null),
);

export const settingsChangeArbitrary = fc.record(
  {
    reminderDays: reminderDaysArbitrary,
    expiryDayAlert: fc.boolean(),
    failAlertAfter: fc.integer({ min: 1, max: 5 }),
    autoRenewEnabled: fc.boolean(),
    checkIntervalHours: fc.constantFrom(24, 6),
  },
  { requiredKeys: [] },
);

export const certificateChangeArbitrary = fc.record(
  {
    reminderDays: fc.option(reminderDaysArbitrary, { freq: 2 }),
    expiryDayAlert: fc.option(fc.boolean()),
    autoRenewEnabled: fc.boolean(),
    paused: fc.constantFrom(false, false, true),
  },
  { requiredKeys: [] },
);
