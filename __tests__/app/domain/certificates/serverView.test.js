import { DAY_MS } from '@certleaf/domain';

import { getServerRows } from '../../../../src/domain/certificates/serverView.js';
import { buildCertificateView, NOW_MS } from '../../support/records.js';

const RSA = { keyType: 'RSA' };

test.each([
  ['ECDSA · until Mar 10', [{}]],
  ['ECDSA and RSA · both until Mar 10', [{}, RSA]],
  [
    'ECDSA until Mar 10 · RSA until Jan 10',
    [{}, { ...RSA, notAfter: NOW_MS + DAY_MS }],
  ],
  ['Expired · RSA only', [{}, { ...RSA, notAfter: NOW_MS - DAY_MS }]],
  [
    'Incomplete chain · expires Mar 10',
    [{}, { address: '2001:db8::1', findings: ['incompleteChain'] }],
  ],
  ['Older certificate · expires Mar 10', [{ isOutdated: true }]],
  ['Timed out', [{ failureReason: 'timeout', sha256: null, notAfter: null }]],
])('the first server row reads "%s"', (expected, addresses) => {
  const [row] = getServerRows(buildCertificateView({ addresses }), NOW_MS);

  expect(row.caption).toBe(expected);
});
