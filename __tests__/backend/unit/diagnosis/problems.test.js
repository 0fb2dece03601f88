import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

import {
  DAY_MS,
  describeProblems,
  FINDINGS,
  getTroubleshootingGuide,
  readCertificate,
} from '@certleaf/domain';

const FAILURE_REASONS = [
  'dns',
  'timeout',
  'connection',
  'handshake',
  'selfSigned',
  'untrusted',
  'hostnameMismatch',
];
const TIME_MS = Date.UTC(2027, 0, 14);
const PARTLY_RENEWED = [
  { address: '203.0.113.10', notAfter: TIME_MS, isOutdated: true },
  { address: '203.0.113.11', notAfter: TIME_MS + 60 * DAY_MS },
  { address: '203.0.113.12', notAfter: TIME_MS, isOutdated: true },
  { address: '203.0.113.13' },
];

function buildRecord(fields) {
  return readCertificate({
    host: 'shop.example.com',
    notAfter: TIME_MS,
    expiresAt: TIME_MS,
    expiringIntermediate: 'Issuer R1',
    findingDetails: {
      caaForbidsIssuer: {
        domain: 'example.com',
        authorityName: 'Sectigo',
        unknownTag: 'future',
      },
      distrustedRoot: { name: 'Root', distrustAfter: TIME_MS },
      revoked: { revokedAt: TIME_MS, reason: 'unspecified' },
    },
    ...fields,
  });
}

/** Returns both key types on two addresses, with weakKey at faultyIndexes. */
function buildDualKeyAddresses(faultyIndexes) {
  return [0, 1, 2, 3].map(index => ({
    address: index < 2 ? '192.0.2.1' : '192.0.2.2',
    keyType: index % 2 === 0 ? 'ECDSA' : 'RSA',
    findings: faultyIndexes.includes(index) ? ['weakKey'] : [],
  }));
}

function getCodes(fields) {
  return describeProblems(buildRecord(fields)).map(problem => problem.code);
}

for (const fields of [
  ...FAILURE_REASONS.map(failureReason => ({ failureReason })),
  ...FINDINGS.map(finding => ({ findings: [finding] })),
]) {
  test(`${JSON.stringify(fields)} has complete text`, () => {
    const record = buildRecord(fields);

    const [{ code, shortTitle, title, hint }] = describeProblems(record);
    const { steps, command } = getTroubleshootingGuide(code, record);

    for (const text of [shortTitle, title, hint, ...steps, command]) {
      assert.doesNotMatch(
        text,
        /^$|undefined|\bnull\b(?<!dev\/null)|Invalid date/,
      );
    }
    assert.ok(steps.length >= 3);
  });
}

test('a healthy certificate has no problems', () => {
  assert.deepEqual(getCodes(), []);
});

test('problems are listed worst first with their severity', () => {
  const record = buildRecord({
    failureReason: 'selfSigned',
    findings: ['weakKey', 'hostnameMismatch', 'selfSigned', 'expired'],
  });

  assert.deepEqual(
    describeProblems(record).map(({ code, severity }) => [code, severity]),
    [
      ['expired', 'danger'],
      ['selfSigned', 'danger'],
      ['hostnameMismatch', 'danger'],
      ['weakKey', 'warning'],
    ],
  );
});

for (const [failureReason, finding] of [
  ['untrusted', 'incompleteChain'],
  ['handshake', 'nonTlsResponse'],
  ['dns', 'privateAddress'],
]) {
  test(`${finding} replaces the reason ${failureReason}`, () => {
    assert.deepEqual(getCodes({ failureReason, findings: [finding] }), [
      finding,
    ]);
  });
}

test('a failure is listed before the expiry of the last known leaf', () => {
  const codes = getCodes({ failureReason: 'timeout', findings: ['expired'] });

  assert.deepEqual(codes, ['timeout', 'expired']);
});

test('a mismatch is listed once after the intermediate has expired too', () => {
  const findings = ['intermediateExpired', 'hostnameMismatch'];

  assert.deepEqual(
    getCodes({ failureReason: 'hostnameMismatch', findings }),
    findings,
  );
});

for (const [description, fields, expected] of [
  [
    'the blocked port 25',
    { port: 25, failureReason: 'timeout' },
    /Port 25 is blocked/,
  ],
  [
    'the intermediate and its date',
    { findings: ['intermediateExpiresBeforeLeaf'] },
    /Issuer R1.*Jan 14, 2027, 00:00 UTC/,
  ],
  [
    'each outdated address',
    { findings: ['addressCertificateMismatch'], addresses: PARTLY_RENEWED },
    /by 203\.0\.113\.10 and 203\.0\.113\.12,/,
  ],
]) {
  test(`the hint names ${description}`, () => {
    assert.match(describeProblems(buildRecord(fields))[0].hint, expected);
  });
}

for (const [faultyIndexes, expected] of [
  [[0, 1], '192.0.2.1'],
  [[1, 3], 'the RSA certificate'],
  [[1], 'the RSA certificate on 192.0.2.1'],
  [[0, 1, 3], 'the ECDSA certificate on 192.0.2.1 and the RSA certificate'],
]) {
  test(`the hint limits a problem to ${expected}`, () => {
    const addresses = buildDualKeyAddresses(faultyIndexes);

    const [{ hint }] = describeProblems(
      buildRecord({ findings: ['weakKey'], addresses }),
    );

    assert.equal(hint.split('This affects only ')[1], `${expected}.`);
  });
}

for (const [description, code, fields, expected] of [
  [
    'the outdated address',
    'renewalStalled',
    { addresses: PARTLY_RENEWED },
    /-connect 203\.0\.113\.10:443 \\\n {2}-servername shop\.example\.com/,
  ],
  [
    'the affected key type',
    'weakKey',
    { addresses: buildDualKeyAddresses([1]) },
    /-sigalgs RSA/,
  ],
  ['the host', 'renewalDue', {}, /-connect shop\.example\.com:443/],
  ['STARTTLS on port 143', 'expired', { port: 143 }, /-starttls imap/],
  ['STARTTLS on port 5432', 'expired', { port: 5432 }, /-starttls postgres/],
  [
    'a quoted IPv6 address without SNI',
    'timeout',
    { host: '2001:db8::1' },
    /-connect '\[2001:db8::1\]:443' \\\n {2}<\/dev\/null$/,
  ],
]) {
  test(`the ${code} command uses ${description}`, () => {
    const { command } = getTroubleshootingGuide(code, buildRecord(fields));

    assert.match(command, expected);
  });
}

test('a shell reads a host with special characters as one argument', () => {
  const host = "a'; echo b $(echo c) `echo d`";
  const { command } = getTroubleshootingGuide('dns', buildRecord({ host }));

  const output = execFileSync('sh', [
    '-c',
    `dig() { printf %s "$3"; }; ${command}`,
  ]);

  assert.equal(output.toString(), host);
});
