import { isIP } from 'node:net';

import { getSanMatch } from '@certleaf/domain';

import { getAlgorithms } from './certificates/algorithms.js';
import { selectPath } from './chain/selectPath.js';
import { LEGACY_TLS_VERSIONS } from './handshake.js';

/**
 * Returns the peer of a TLS session: what the server sent, judged without
 * further traffic. chain is a value of readChain, and path one of selectPath.
 */
export function inspectPeer(
  { chain, tlsVersion, cipher, isClientRejected },
  check,
) {
  const path = selectPath(chain, check);
  const leaf = path.items[0].x509Certificate;
  const sans = isIP(check.host) ? leaf.ipAddresses : leaf.dnsNames;
  return {
    path,
    leaf,
    keyType: getAlgorithms(leaf).keyAlgorithm,
    coversHost: sans.some(san => getSanMatch(check.host, san) !== null),
    tlsVersion,
    cipher,
    connectionFindings: [
      ...(LEGACY_TLS_VERSIONS.includes(tlsVersion) ? ['legacyTls'] : []),
      ...(isClientRejected ? ['clientCertificateRequired'] : []),
    ],
  };
}
