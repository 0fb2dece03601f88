import { DEFAULT_SETTINGS, LIMITS } from '@certleaf/domain';
import fc from 'fast-check';

import { FileError } from '../../../../src/domain/errors/FileError.js';
import {
  parseBackup,
  serializeBackup,
} from '../../../../src/domain/export/backup.js';
import {
  buildCertificate,
  buildInstallation,
  NOW_MS,
} from '../../support/records.js';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 200 };

function createBackupText(certificates, settings = DEFAULT_SETTINGS) {
  return serializeBackup({ certificates, settings }, NOW_MS);
}

function createEditedBackupText(changes) {
  return JSON.stringify({ ...JSON.parse(createBackupText([])), ...changes });
}

function expectFileError(text, reason) {
  expect(() => parseBackup(text)).toThrow(new FileError(reason));
}

test('a round trip is lossless', () => {
  const reminderDays = fc.uniqueArray(fc.integer({ min: 1, max: 365 }));
  const settings = fc.record({
    reminderDays,
    expiryDayAlert: fc.boolean(),
    failAlertAfter: fc.integer({ min: 1, max: 10 }),
    autoRenewEnabled: fc.boolean(),
    checkIntervalHours: fc.constantFrom(24, 6),
  });
  const entry = fc.record({
    host: fc.constantFrom(
      'a.test',
      'host',
      'xn--bcher-kva.example',
      '8.8.8.8',
      '2606:4700::1111',
    ),
    port: fc.integer({ min: 1, max: 65535 }),
    connectHost: fc.constantFrom(null, 'origin.test', '2606:4700::64'),
    label: fc.string({ unit: 'binary' }).map(label => label.trim() || null),
    tags: fc.subarray(['Acme, Inc.', 'Café', '北京']),
    paused: fc.boolean(),
    reminderDays: fc.option(reminderDays),
    expiryDayAlert: fc.option(fc.boolean()),
    autoRenewEnabled: fc.boolean(),
    acceptedFindings: fc.subarray(['selfSigned', 'legacyTls']),
  });

  fc.assert(
    fc.property(fc.record({ settings, entries: fc.array(entry) }), setup => {
      const text = createBackupText(
        setup.entries.map(buildCertificate),
        setup.settings,
      );

      expect(parseBackup(text)).toEqual({ exportedAt: NOW_MS, ...setup });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a backup holds the setup and nothing else', () => {
  const state = {
    installation: buildInstallation({ pushToken: 'token' }),
    settings: DEFAULT_SETTINGS,
    certificates: [buildCertificate()],
  };

  expect(JSON.parse(serializeBackup(state, NOW_MS))).toEqual({
    format: 'certleaf-backup',
    schemaVersion: 1,
    exportedAt: '2027-01-09T12:00:00.000Z',
    settings: DEFAULT_SETTINGS,
    certificates: [
      {
        host: 'example.org',
        port: 443,
        connectHost: null,
        acceptedFindings: [],
        label: null,
        tags: [],
        paused: false,
        reminderDays: null,
        expiryDayAlert: null,
        autoRenewEnabled: false,
      },
    ],
  });
});

test('an unanswered autoRenewEnabled is not restored', () => {
  expect(parseBackup(createBackupText([])).settings).not.toHaveProperty(
    'autoRenewEnabled',
  );
});

test('a pause for lack of slots is not backed up', () => {
  const text = createBackupText([
    buildCertificate({ paused: true, pausedReason: 'slotLimit' }),
  ]);

  expect(parseBackup(text).entries[0].paused).toBe(false);
});

test('a backup saved with a byte order mark and CRLF is read', () => {
  const text = createBackupText([buildCertificate()]);

  expect(parseBackup(`\ufeff${text.replaceAll('\n', '\r\n')}`)).toEqual(
    parseBackup(text),
  );
});

test.each([undefined, 'yesterday'])(
  'exportedAt %j is read as null',
  exportedAt => {
    const text = createEditedBackupText({ exportedAt });

    expect(parseBackup(text).exportedAt).toBeNull();
  },
);

test('a backup truncated at any offset is rejected as damaged', () => {
  const text = createBackupText([buildCertificate()]).trim();

  for (let length = 1; length < text.length; length += 1) {
    expectFileError(text.slice(0, length), 'damagedBackup');
  }
});

test.each(['example.org', 'null', '[]', '{"schemaVersion": 1}'])(
  '%s is rejected as no backup',
  text => {
    expectFileError(text, 'notBackup');
  },
);

test.each([
  ['a later version', { schemaVersion: 2, certificates: {} }, 'newerBackup'],
  ['no version', { schemaVersion: undefined }, 'damagedBackup'],
  ['invalid settings', { settings: { reminderDays: [0] } }, 'damagedBackup'],
  [
    'too many entries',
    { certificates: Array(LIMITS.maxImportEntryCount + 1).fill({}) },
    'tooManyEntries',
  ],
])('a backup with %s is rejected', (_, changes, reason) => {
  expectFileError(createEditedBackupText(changes), reason);
});

test('an invalid entry does not affect the others', () => {
  const certificates = [
    null,
    { host: 'a.test', reminderDays: [0] },
    { host: 'nas.lan' },
    { host: 'B.test' },
  ];

  expect(parseBackup(createEditedBackupText({ certificates })).entries).toEqual(
    [
      { input: 'Entry 1', error: 'damagedEntry' },
      { input: 'a.test', error: 'damagedEntry' },
      { input: 'nas.lan:443', error: 'notPublic' },
      { host: 'b.test', port: 443, connectHost: null },
    ],
  );
});

test('any JSON value in the certificate list yields one entry', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), certificates => {
      const { entries } = parseBackup(createEditedBackupText({ certificates }));

      expect(entries).toHaveLength(certificates.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an entry with a private connectHost is invalid', () => {
  const certificates = [{ host: 'a.test', connectHost: '10.0.0.5' }];

  const { entries } = parseBackup(createEditedBackupText({ certificates }));

  expect(entries).toEqual([
    { input: '10.0.0.5', error: 'notPublic', field: 'connectHost' },
  ]);
});
