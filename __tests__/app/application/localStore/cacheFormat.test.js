import { Buffer } from 'node:buffer';
import fs from 'node:fs';

import {
  FINDINGS as ALL_FINDINGS,
  FREE_SLOT_COUNT,
  isInvalidFinding,
  LIMITS,
  PRODUCTS,
} from '@certleaf/domain';

import {
  MAX_CACHED_EVENT_COUNT,
  parseEntry,
  VALUES_KEY,
} from '../../../../src/application/localStore/cacheFormat.js';
import { upsertQueryResult } from '../../../../src/domain/sync/queryResults.js';
import { createTestServices } from '../../support/createTestServices.js';
import {
  buildCertificate,
  buildEvent,
  buildSnapshot,
  createTestId,
  NOW_MS,
} from '../../support/records.js';

const [, databaseMegabyteCount] = /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(
  fs.readFileSync('android/gradle.properties', 'utf8'),
);
const MAX_DATABASE_BYTE_COUNT = databaseMegabyteCount * 1024 * 1024;
// The size of Android's CursorWindow.
const MAX_ENTRY_BYTE_COUNT = 2 * 1024 * 1024;
// The rest is left for SQLite's pages and for rewriting an entry.
const USABLE_DATABASE_RATIO = 0.9;

const MAX_SLOT_COUNT = PRODUCTS.reduce(
  (sum, product) => sum + product.slotsAdded,
  FREE_SLOT_COUNT,
);
const SHA256 = 'f'.repeat(64);
const FINDINGS = [
  'hostnameMismatch',
  'intermediateExpiresBeforeLeaf',
  'legacyTls',
];

function buildLargestCertificate(index) {
  const certificate = buildCertificate({
    daysLeft: 31 + (index % 20),
    host: String(index).padEnd(253, 'a'),
    label: '证'.repeat(LIMITS.maxLabelLength),
    tags: Array(LIMITS.maxTagCount).fill('证'.repeat(LIMITS.maxTagLength)),
    connectHost: 'c'.repeat(253),
    leafName: 'l'.repeat(253),
    acceptedFindings: ALL_FINDINGS,
    openIncidents: ALL_FINDINGS.filter(isInvalidFinding).map(code => ({
      id: createTestId(),
      code,
      openedAt: NOW_MS,
    })),
    sentReminders: Array(LIMITS.maxReminderDayCount + 1).fill({
      threshold: 30,
      sentAt: NOW_MS,
    }),
    leafChanges: Array(10).fill({
      changedAt: NOW_MS,
      oldSha256: SHA256,
      newSha256: SHA256,
    }),
    renewalLog: Array(20).fill({ type: 'confirmed', at: NOW_MS }),
    issuer: '证'.repeat(64),
    expiringIntermediate: '证'.repeat(64),
    reminderDays: [30, 28, 26, 24, 22, 20, 18, 16, 14, 12],
    findings: FINDINGS,
    findingDetails: {
      intermediateExpiresBeforeLeaf: {
        name: '证'.repeat(64),
        notAfter: NOW_MS,
      },
    },
    // Two key types on every address of both families, half of them renewed.
    addresses: Array.from(
      { length: 4 * LIMITS.maxAddressCount },
      (_, entryIndex) => ({
        address:
          entryIndex % 2 === 0
            ? '203.100.113.100'
            : '2001:db8:1111:2222:3333:4444:5555:6666',
        failureReason: 'hostnameMismatch',
        findings: FINDINGS,
        sha256: String(entryIndex % 4).repeat(64),
      }),
    ),
    recentChecks: Array.from(
      { length: LIMITS.maxRecentCheckCount },
      (_, checkIndex) => ({
        checkedAt: NOW_MS - checkIndex,
        status: 'invalid',
        failureReason: 'hostnameMismatch',
        finding: FINDINGS[checkIndex % FINDINGS.length],
      }),
    ),
  });
  const renewalWatch = {
    ...certificate.renewalWatch,
    startedAt: NOW_MS,
    confirmedAt: NOW_MS,
    oldSha256: SHA256,
    newSha256: SHA256,
  };
  return { ...certificate, renewalWatch };
}

function buildLargestEvent(certificate) {
  return buildEvent(certificate, {
    message: `${certificate.host} ${certificate.label} ${'m'.repeat(120)}`,
    hint: 'h'.repeat(400),
  });
}

function addSnapshot(data, certificate) {
  const query = {
    functionName: 'getCertificate',
    request: { certificateId: certificate.id },
    response: { certificate, snapshot: buildSnapshot(certificate) },
  };
  return upsertQueryResult(data, query, NOW_MS);
}

let certificates;
let entryByteCounts;
let restartedState;

beforeAll(async () => {
  certificates = Array.from({ length: MAX_SLOT_COUNT }, (_, index) =>
    buildLargestCertificate(index),
  );
  const { services, restartServices } = await createTestServices({
    certificates,
    events: certificates.map(buildLargestEvent),
    permissionStatus: 'granted',
  });
  await services.localStore.updateData(data =>
    certificates.reduce(addSnapshot, data),
  );
  entryByteCounts = [...services.storage.entries.values()].map(text =>
    Buffer.byteLength(text),
  );
  restartedState = (await restartServices()).localStore.getOptimisticData();
});

test('the largest possible cache fits in Android’s database', () => {
  const totalByteCount = entryByteCounts.reduce((sum, count) => sum + count);

  expect(totalByteCount).toBeLessThan(
    MAX_DATABASE_BYTE_COUNT * USABLE_DATABASE_RATIO,
  );
});

test('every entry of the largest possible cache can be read on Android', () => {
  expect(Math.max(...entryByteCounts)).toBeLessThan(MAX_ENTRY_BYTE_COUNT);
});

test('the largest possible cache holds every certificate', () => {
  expect(restartedState.certificates).toHaveLength(MAX_SLOT_COUNT);
});

test('a certificate comes back from the cache unchanged', () => {
  expect(restartedState.certificates).toContainEqual(certificates[0]);
});

test('events beyond the cached ones are left to paging', () => {
  expect(restartedState.events).toHaveLength(MAX_CACHED_EVENT_COUNT);
  expect(restartedState.hasOlderEvents).toBe(true);
});

test.each([
  ['expiry', 'urgency'],
  ['domain', 'domain'],
])(
  'the list options of version 1 with the sort %s become %s, without filters',
  (sortKey, expected) => {
    const listOptions = {
      statusFilter: 'attention',
      riskFilter: null,
      sortKey,
      isGroupedByIssuer: true,
    };
    const text = JSON.stringify({ formatVersion: 1, value: { listOptions } });

    expect(parseEntry(VALUES_KEY, text).listOptions).toEqual({
      sortKey: expected,
      isGroupedByIssuer: true,
    });
  },
);
