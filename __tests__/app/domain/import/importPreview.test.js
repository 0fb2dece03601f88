import { DEFAULT_SETTINGS, LIMITS } from '@certleaf/domain';

import { serializeBackup } from '../../../../src/domain/export/backup.js';
import {
  describeImportRow,
  getPreviewRows,
  readImportText,
} from '../../../../src/domain/import/importPreview.js';

const SAVED_CERTIFICATES = [{ id: 'saved', host: 'saved.test', port: 443 }];

function getRows(text, freeSlotCount) {
  return getPreviewRows(readImportText(text).entries, {
    certificates: SAVED_CERTIFICATES,
    freeSlotCount,
  });
}

function getOutcomes(text, freeSlotCount) {
  return getRows(text, freeSlotCount).map(row => row.outcome);
}

test('a duplicate has the same host and port', () => {
  expect(getOutcomes('https://Saved.test/a\nsaved.test:8443', 3)).toEqual([
    'duplicate',
    'new',
  ]);
});

test('only new entries take the free slots, in order', () => {
  expect(
    getOutcomes('saved.test\nnas.lan\na.test\na.test\nb.test\nc.test', 2),
  ).toEqual(['duplicate', 'invalid', 'new', 'duplicate', 'new', 'slotLimit']);
});

test.each([
  ['saved.test', 'Already in your list'],
  ['\na.test\na.test', 'Already on line 2'],
  ['a.test\nops@a.test', 'Line 2 · This is an email address.'],
  ['*.a.test', 'Use a real host name'],
  ['a.test:0', 'from 1 to 65535'],
  ['a.test,30', 'Write it like example.com:443'],
  ['10.0.0.1', 'Not publicly reachable'],
  ['a.test,443,Client A', 'Client A'],
])('the last row of %j says "%s"', (text, expected) => {
  const rows = getRows(text, 3);

  expect(describeImportRow(rows.at(-1))).toContain(expected);
});

test.each([
  ['more than 2 MB', 'a'.repeat(LIMITS.maxImportByteCount + 1)],
  [
    'more than 5,000 entries',
    'a.test\n'.repeat(LIMITS.maxImportEntryCount + 1),
  ],
  [
    'a Certleaf backup',
    serializeBackup({ certificates: [], settings: DEFAULT_SETTINGS }, 0),
  ],
])('text that is %s is rejected as a whole', (expected, text) => {
  expect(readImportText(text)).toEqual({
    entries: [],
    error: expect.stringContaining(expected),
  });
});
