import { DAY_MS } from '@certleaf/domain';

import { getChainLinks } from '../../../../src/domain/certificates/chainView.js';
import {
  buildCertificate,
  buildSnapshot,
  NOW_MS,
} from '../../support/records.js';

const certificate = buildCertificate();
const [leaf, intermediate, anchor] = buildSnapshot(certificate).chain;

test.each([
  ['a trusted chain', [leaf, intermediate, anchor], []],
  [
    'a missing intermediate',
    [{ ...leaf, findings: ['incompleteChain'] }],
    ['Example CA 1: Intermediate · not sent by the server'],
    {
      incompleteChain: {
        missingIssuerNames: ['Example CA 1'],
        rootName: 'Root',
      },
    },
  ],
  [
    'a private root that is not served',
    [leaf, { ...intermediate, findings: ['unknownRoot'] }],
    ['Example Root: Issuer · not sent, and not a trusted root'],
  ],
  [
    'a private root that is served',
    [leaf, intermediate, { ...anchor, findings: ['unknownRoot'] }],
    ['Example Root: Trust anchor · unknown authority'],
  ],
  [
    'an intermediate that expired after the last check',
    [leaf, { ...intermediate, notAfter: NOW_MS - DAY_MS }, anchor],
    ['Example CA 1: Intermediate · chain expired'],
  ],
])('getChainLinks marks the broken links of %s', (...row) => {
  const [, chain, expected, findingDetails = {}] = row;
  const snapshot = buildSnapshot(certificate, { chain, findingDetails });

  const brokenLinks = getChainLinks({
    certificateView: certificate,
    snapshot,
    nowMs: NOW_MS,
  })
    .filter(({ tone }) => tone === 'danger')
    .map(({ title, caption }) => `${title}: ${caption}`);

  expect(brokenLinks).toEqual(expected);
});
