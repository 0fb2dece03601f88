import { getChecklist } from '../../../../src/screens/Details/checklist.js';
import {
  buildCertificateView,
  buildSnapshot,
  NOW_MS,
} from '../../support/records.js';

const BROKEN_IPV6 = { address: '2001:db8::1', findings: ['incompleteChain'] };

test.each([
  ['passed: Trusted by browsers, Example Root', {}],
  ['failed: Not trusted, Expired', { daysLeft: -2 }],
  ['failed: Not trusted, Self-signed', { findings: ['selfSigned'] }],
  ['passed: Name matches, Exact', {}],
  ['failed: Name, Not covered', { findings: ['hostnameMismatch'] }],
  ['passed: Not revoked, As of 11:00', {}],
  ['unknown: Revocation, Couldn’t be checked', { revocationStatus: 'unknown' }],
  [
    'failed: Revoked, On Jan 9',
    {
      revocationStatus: 'revoked',
      findingDetails: { revoked: { revokedAt: NOW_MS } },
    },
  ],
  ['passed: IPv4, 1 of 1 server', { addresses: [{}, { keyType: 'RSA' }] }],
  ['failed: IPv6, 0 of 1 server OK', { addresses: [{}, BROKEN_IPV6] }],
  ['absent: IPv6, No public address', {}],
  [
    'unknown: IPv6, Couldn’t be checked',
    { uncheckedAddresses: ['2001:db8::1'] },
  ],
  ['unknown: IPv6, Couldn’t be checked', { hasIpv6LookupFailed: true }],
])('the checklist has "%s" for %j', (expected, fields) => {
  const certificateView = buildCertificateView(fields);
  const snapshot = buildSnapshot(certificateView);

  const checklist = getChecklist({ certificateView, snapshot, nowMs: NOW_MS });

  expect(
    checklist.map(
      ({ outcome, label, value }) => `${outcome}: ${label}, ${value}`,
    ),
  ).toContain(expected);
});
