import { DAY_MS, DEFAULT_SETTINGS, MINUTE_MS } from '@certleaf/domain';
import fc from 'fast-check';

import {
  buildWidgetSummary,
  getEntryAt,
} from '../../../../src/domain/widgets/widgetSummary.js';
import {
  buildCertificate,
  buildPendingCertificate,
  NOW_MS,
} from '../../support/records.js';

function buildEntries(certificates, { nowMs = NOW_MS, ...state } = {}) {
  return buildWidgetSummary(
    {
      certificates,
      settings: DEFAULT_SETTINGS,
      lastSyncedAt: NOW_MS,
      ...state,
    },
    nowMs,
  ).entries;
}

function buildCertificateExpiringAt(expiresAt, fields) {
  return buildCertificate({ expiresAt, notAfter: expiresAt, ...fields });
}

function getCounts({ counts }) {
  return Object.fromEntries(counts.map(({ label, count }) => [label, count]));
}

const getNames = ({ expiries }) => expiries.map(({ name }) => name);

describe('the current entry', () => {
  test.each([
    ['healthy', { daysLeft: 60 }, 'OK'],
    ['expiring', { daysLeft: 30 }, 'Warning'],
    ['expired', { daysLeft: -1 }, 'Error'],
    ['invalid', { failureReason: 'selfSigned' }, 'Error'],
    ['unreachable', { failureReason: 'timeout' }, 'Error'],
  ])('counts a certificate that is %s', (_, fields, expectedLabel) => {
    const [entry] = buildEntries([buildCertificate(fields)]);

    expect(getCounts(entry)).toEqual({
      OK: 0,
      Warning: 0,
      Error: 0,
      [expectedLabel]: 1,
    });
  });

  test.each([
    ['pending', buildPendingCertificate()],
    ['paused', buildCertificate({ daysLeft: -1, paused: true })],
  ])('does not count a certificate that is %s', (_, certificate) => {
    const [entry] = buildEntries([certificate]);

    expect(getCounts(entry)).toEqual({ OK: 0, Warning: 0, Error: 0 });
  });

  test('lists the next three expiries, earliest first', () => {
    const certificates = [40, 5, 90, 20].map(daysLeft =>
      buildCertificate({ host: `d${daysLeft}.example.com`, daysLeft }),
    );

    const [entry] = buildEntries(certificates);

    expect(getNames(entry)).toEqual([
      'd5.example.com',
      'd20.example.com',
      'd40.example.com',
    ]);
  });

  test.each([
    ['paused', buildCertificate({ paused: true })],
    ['pending', buildPendingCertificate()],
    ['expired', buildCertificate({ daysLeft: -2 })],
  ])('does not list a certificate that is %s', (_, certificate) => {
    const [entry] = buildEntries([certificate]);

    expect(entry).toMatchObject({
      expiries: [],
      emptyText: 'No upcoming expiries',
    });
  });

  test.each([
    [0, '< 1 day', 'danger'],
    [1, '1 day', 'danger'],
    [21, '21 days', 'warning'],
    [44, '44 days', 'ok'],
  ])(
    'shows %i days left as "%s" in the %s tone',
    (daysLeft, daysLeftText, tone) => {
      const [entry] = buildEntries([buildCertificate({ daysLeft })]);

      expect(entry.expiries[0]).toMatchObject({ daysLeftText, tone });
    },
  );

  test.each([
    [['example.org', '*.example.org'], '*.example.org'],
    [[null, 'example.org'], 'example.org'],
    [[null, null], 'h0.example.org'],
  ])(
    'merges hosts with the leaf names %j into the row %s',
    (leafNames, name) => {
      const sharingCertificates = leafNames.map((leafName, index) =>
        buildCertificate({
          host: `h${index}.example.org`,
          leafName,
          daysLeft: 5,
        }),
      );

      const [entry] = buildEntries([
        ...sharingCertificates,
        buildCertificate({ host: 'other.test' }),
      ]);

      expect(entry.expiries).toMatchObject([
        { name, hostCountText: '2 hosts' },
        { name: 'other.test' },
      ]);
    },
  );

  test('counts the hosts that a renewal has missed', () => {
    const oldLeaf = { sha256: 'a1', daysLeft: 5 };

    const [entry] = buildEntries([
      buildCertificate(oldLeaf),
      buildCertificate(oldLeaf),
      buildCertificate({
        previousSha256: 'a1',
      }),
    ]);

    expect(entry.expiries[0].hostCountText).toBe('2 of 3 left');
  });

  test.each([
    [null, 'example.org:993'],
    ['origin.example.net', 'example.org via origin.example.net:993'],
  ])('a custom port ends the name with connectHost %s', (connectHost, name) => {
    const certificate = buildCertificate({ port: 993, connectHost });

    expect(getNames(buildEntries([certificate])[0])).toEqual([name]);
  });
});

describe('without another sync', () => {
  test('a certificate becomes expired one millisecond after expiresAt', () => {
    const certificate = buildCertificate({ daysLeft: 3 });

    const entries = buildEntries([certificate]);

    expect(getEntryAt(entries, certificate.expiresAt).expiredText).toBeNull();
    expect(getEntryAt(entries, certificate.expiresAt + 1).expiredText).toBe(
      '1 expired',
    );
  });

  test.each([
    [-1, 'ok', 1],
    [0, 'danger', 0],
  ])(
    '%i ms after a 24-hour certificate is overdue, its tone is %s',
    (offsetMs, expectedTone, expectedOkCount) => {
      const certificate = buildCertificateExpiringAt(NOW_MS + DAY_MS, {
        notBefore: NOW_MS,
        autoRenewEnabled: true,
      });

      const { counts, expiries } = getEntryAt(
        buildEntries([certificate]),
        NOW_MS + 0.75 * DAY_MS + offsetMs,
      );

      expect([expiries[0].tone, counts[0].count]).toEqual([
        expectedTone,
        expectedOkCount,
      ]);
    },
  );

  test('the sync time becomes a date at midnight', () => {
    const nowMs = new Date(2027, 0, 9, 6, 0).getTime();
    const midnightMs = new Date(2027, 0, 10).getTime();

    const entries = buildEntries([buildCertificate()], {
      nowMs,
      lastSyncedAt: nowMs,
    });

    expect(getEntryAt(entries, midnightMs - 1).syncedText).toBe('Synced 06:00');
    expect(getEntryAt(entries, midnightMs).syncedText).toBe('Synced Jan 9');
  });

  test('the widgets ask for a sync after 30 days', () => {
    const entries = buildEntries([buildCertificate()]);

    expect(entries.at(-1)).toMatchObject({
      startsAt: NOW_MS + 30 * DAY_MS,
      counts: [],
      expiries: [],
      emptyText: 'Open Certleaf to update',
    });
  });

  test('600 certificates give at most 100 entries', () => {
    const certificates = Array.from({ length: 600 }, (_, index) =>
      buildCertificateExpiringAt(NOW_MS + index * 217 * MINUTE_MS),
    );

    expect(buildEntries(certificates)).toHaveLength(100);
  });

  test('the entry at any time equals a summary built at that time', () => {
    const certificateArbitrary = fc
      .record({
        minutesLeft: fc.integer({ min: -3000, max: 100_000 }),
        paused: fc.boolean(),
        autoRenewEnabled: fc.boolean(),
        failureReason: fc.constantFrom('none', 'none', 'dns', 'untrusted'),
        reminderDays: fc.constantFrom(null, [], [5], [60]),
      })
      .map(({ minutesLeft, ...fields }) =>
        buildCertificateExpiringAt(NOW_MS + minutesLeft * MINUTE_MS, fields),
      );

    fc.assert(
      fc.property(
        fc.array(certificateArbitrary, { minLength: 1, maxLength: 8 }),
        fc.integer({ min: NOW_MS, max: NOW_MS + 20 * DAY_MS }),
        (certificates, timeMs) => {
          const entry = getEntryAt(buildEntries(certificates), timeMs);
          const [expectedEntry] = buildEntries(certificates, { nowMs: timeMs });

          expect({ ...entry, startsAt: timeMs }).toEqual(expectedEntry);
        },
      ),
      { seed: 20270109 },
    );
  });
});
