import { LIMITS, parseImportText, tagsSchema } from '@certleaf/domain';
import fc from 'fast-check';
import Papa from 'papaparse';

import { serializeStatusCsv } from '../../../../src/domain/export/csv.js';
import {
  buildCertificateView,
  buildPendingCertificate,
  toCertificateView,
} from '../../support/records.js';

function exportRow(certificate) {
  return Papa.parse(serializeStatusCsv([certificate]), { header: true })
    .data[0];
}

test('a row holds the status of its certificate', () => {
  const certificate = buildCertificateView({
    label: 'Bücher, "北京"',
    daysLeft: -3,
    sha256: 'a1b2',
    tags: ['Acme, Inc.', 'EU'],
  });

  expect(exportRow(certificate)).toEqual({
    Host: 'example.org',
    Port: '443',
    Label: 'Bücher, "北京"',
    Status: 'Expired',
    Risk: 'High',
    'Days left': '-3',
    'Expires (UTC)': '2027-01-06 14:00',
    Issuer: 'Example Trust',
    Problems: 'Expired',
    Paused: 'No',
    'Last checked (UTC)': '2027-01-09 11:00',
    'SHA-256': 'A1:B2',
    Tags: '"Acme, Inc."; EU',
    'Connect to': '',
  });
});

test('unknown values are empty cells', () => {
  expect(exportRow(toCertificateView(buildPendingCertificate()))).toMatchObject(
    {
      Status: 'Pending',
      Risk: '',
      'Days left': '',
      'Expires (UTC)': '',
      Issuer: '',
      'SHA-256': '',
    },
  );
});

test('the file starts with a byte order mark for Excel', () => {
  expect(serializeStatusCsv([buildCertificateView()])[0]).toBe('\ufeff');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', '=1+1\nsecond line'])(
  'the label or issuer %j stays text',
  text => {
    const row = exportRow(buildCertificateView({ label: text, issuer: text }));

    expect(row).toMatchObject({ Label: `'${text}`, Issuer: `'${text}` });
  },
);

test('a tag that looks like a formula stays text', () => {
  expect(exportRow(buildCertificateView({ tags: ['=1+1'] })).Tags).toBe(
    "'=1+1",
  );
});

test('importing the CSV yields the same endpoints, labels and tags', () => {
  const labelUnit = fc.constantFrom(...'"\',;|=#- aü北', 'b.test', '443');
  const entryArbitrary = fc.record({
    host: fc.constantFrom('a.test', '8.8.8.8', '2606:4700::1111'),
    port: fc.integer({ min: 1, max: 65535 }),
    connectHost: fc.constantFrom(null, 'origin.test', '2606:4700::64'),
    label: fc.string({ unit: labelUnit }).map(label => label.trim() || null),
    tags: fc
      .array(fc.string({ unit: labelUnit, maxLength: 5 }), {
        maxLength: LIMITS.maxTagCount,
      })
      .map(tags => tagsSchema.parse(tags.filter(tag => tag.trim()))),
  });

  fc.assert(
    fc.property(fc.array(entryArbitrary, { minLength: 1 }), entries => {
      const csv = serializeStatusCsv(entries.map(buildCertificateView));

      const rows = parseImportText(csv).map(row => ({
        connectHost: null,
        tags: [],
        ...row,
      }));
      expect(rows).toMatchObject([{ isSkipped: true }, ...entries]);
    }),
    { seed: 20270109, numRuns: 200 },
  );
});
