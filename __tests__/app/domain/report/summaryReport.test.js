import { DAY_MS } from '@certleaf/domain';

import { paginateRows } from '../../../../src/domain/report/paginateRows.js';
import { createSummaryReport } from '../../../../src/domain/report/summaryReport.js';
import { ESCAPED_MARKUP, MARKUP } from '../../support/markup.js';
import {
  buildCertificate,
  buildPendingCertificate,
  NOW_MS,
  toCertificateView,
} from '../../support/records.js';

function buildSummaryHtml(certificates, scope) {
  return createSummaryReport(certificates.map(toCertificateView), NOW_MS, scope)
    .html;
}

function getIssueTitles(html) {
  return html.match(/(?<=<h3>).*(?=<\/h3>)/g);
}

test('lists every certificate by expiry, the unchecked last', () => {
  const html = buildSummaryHtml([
    buildPendingCertificate({ host: 'a.com' }),
    buildCertificate({ host: 'b.com', daysLeft: 80, paused: true }),
    buildCertificate({ host: 'c.com', daysLeft: 40 }),
  ]);

  expect(html.match(/(?<=<td>)\w\.com/g)).toEqual(['c.com', 'b.com', 'a.com']);
});

test('dates a failure instead of calling it recent', () => {
  const html = buildSummaryHtml([
    buildCertificate({
      status: 'error',
      failureReason: 'timeout',
      statusSince: NOW_MS - DAY_MS,
    }),
  ]);

  expect(html).toContain('Failing since Jan 8, 2027');
});

test.each(['label', 'issuer'])('escapes the %s', fieldName => {
  const html = buildSummaryHtml([buildCertificate({ [fieldName]: MARKUP })]);

  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain('<img');
});

test('escapes the tag', () => {
  expect(buildSummaryHtml([buildCertificate()], { tag: MARKUP })).not.toContain(
    '<img',
  );
});

test.each([
  [{}, '<h1>1 certificate', 'All certificates'],
  [{ tag: 'Acme' }, '<h1>Acme · 1 certificate', 'Certificates tagged Acme'],
  [
    { isSelection: true },
    '<h1>1 selected certificate',
    'Selected certificates',
  ],
])(
  'names the scope %j in its title and above its table',
  (scope, title, heading) => {
    const html = buildSummaryHtml([buildCertificate()], scope);

    expect(html).toContain(title);
    expect(html).toContain(`<h2>${heading}, by expiry`);
  },
);

describe('with a host that was paused long ago', () => {
  const html = buildSummaryHtml([
    buildCertificate({ daysLeft: 40 }),
    buildCertificate({ paused: true, lastCheckedAt: NOW_MS - 20 * DAY_MS }),
  ]);

  test('each row ends with the date of its check', () => {
    expect(html.match(/[^>]+(?=<\/td>\s*<\/tr>)/g)).toEqual([
      'Jan 9, 2027',
      'Dec 20, 2026',
    ]);
  });

  test('the subtitle gives the period of the checks', () => {
    expect(html).toContain('Checked between Dec 20, 2026 and Jan 9, 2027');
  });
});

test('lists advice, and does not call its host healthy', () => {
  const html = buildSummaryHtml([
    buildCertificate({ findings: ['legacyTls'] }),
  ]);

  expect(html).toMatch(/Worth a look.*<h3>example.org:443.*Outdated TLS\./s);
  expect(html).not.toContain('All healthy');
});

test('has one issue for the hosts that share a leaf and a problem', () => {
  const html = buildSummaryHtml(
    ['a.acme.test', 'b.acme.test'].map(host =>
      buildCertificate({ host, daysLeft: 6, leafName: '*.acme.test' }),
    ),
  );

  expect(getIssueTitles(html)).toEqual(['*.acme.test · 2 hosts']);
  expect(html.match(/Renew it before/g)).toHaveLength(1);
});

test('counts the hosts that a renewal has missed', () => {
  const oldLeaf = { sha256: 'a1', daysLeft: 6, leafName: '*.acme.test' };

  const html = buildSummaryHtml([
    buildCertificate({ host: 'a.acme.test', ...oldLeaf }),
    buildCertificate({ host: 'b.acme.test', ...oldLeaf }),
    buildCertificate({ previousSha256: 'a1' }),
  ]);

  expect(getIssueTitles(html)).toEqual(['*.acme.test · 2 of 3 hosts left']);
});

test('names the host of a problem that the others of its issue lack', () => {
  const html = buildSummaryHtml([
    buildCertificate({
      host: 'a.test',
      failureReason: 'selfSigned',
      findings: ['selfSigned'],
    }),
    buildCertificate({
      host: 'b.test',
      failureReason: 'selfSigned',
      findings: ['selfSigned', 'hostnameMismatch'],
    }),
  ]);

  expect(html).toContain('Name mismatch (b.test:443).');
});

describe('paginateRows', () => {
  test.each([
    ['no label', '', [34, 6]],
    ['a short label', 'Shop', [20, 20]],
    ['a label of wide characters', '证'.repeat(20), [15, 15, 10]],
  ])('fits rows with %s to the page', (_, note, expectedRowCounts) => {
    const rows = Array(40).fill({ endpoint: 'a.com:443', note, issuer: 'CA' });

    expect(paginateRows(rows).map(page => page.length)).toEqual(
      expectedRowCounts,
    );
  });
});
