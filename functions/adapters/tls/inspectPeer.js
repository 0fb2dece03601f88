import { isIP } from 'node:net';

import { getInvalidReason, getSanMatch, sortFindings } from '@certleaf/domain';

import { getAlgorithms } from './certificates/algorithms.js';
import { selectPath } from './chain/selectPath.js';
import { LEGACY_TLS_VERSIONS } from './handshake.js';

/** Returns the result of one address from the state of its TLS connection. */
export function inspectPeer(peer, check) {
  const path = selectPath(peer, check);
  const leaf = path.items[0].x509Certificate;
  const tlsVersion = peer.tlsSocket.getProtocol();

  const findings = path.items.flatMap(item => item.findings);
  const leafFindings = coversHost(leaf, check.host) ? [] : ['hostnameMismatch'];
  findings.push(...leafFindings);
  if (LEGACY_TLS_VERSIONS.includes(tlsVersion)) {
    findings.push('legacyTls');
  }

  const chain = path.items.map((item, index) =>
    createChainItem(item, index === 0 ? leafFindings : []),
  );
  return {
    failureReason: getInvalidReason(findings),
    findings: sortFindings(findings),
    expiresAt: path.firstToExpire.notAfter,
    expiringIntermediate:
      path.firstToExpire === leaf ? null : path.firstToExpire.name,
    served: {
      ...getCommonFields(leaf),
      issuerCN: leaf.issuerCN,
      issuerOrganization: leaf.issuerOrganization,
      subjectCN: leaf.subjectCN,
      publicKeySha256: getAlgorithms(leaf).publicKeySha256,
      tlsVersion,
      cipher: peer.tlsSocket.getCipher().name,
      sans: [...leaf.dnsNames, ...leaf.ipAddresses],
      chain,
    },
  };
}

function coversHost({ dnsNames, ipAddresses }, host) {
  const sans = isIP(host) ? ipAddresses : dnsNames;
  return sans.some(san => getSanMatch(host, san) !== null);
}

function createChainItem({ x509Certificate, role, findings }, extraFindings) {
  return {
    ...getCommonFields(x509Certificate),
    role,
    name: x509Certificate.name,
    issuerName: x509Certificate.issuerName,
    findings: sortFindings([...findings, ...extraFindings]),
  };
}

function getCommonFields(x509Certificate) {
  const algorithms = getAlgorithms(x509Certificate);
  return {
    subject: x509Certificate.subject,
    issuer: x509Certificate.issuer,
    notBefore: x509Certificate.notBefore,
    notAfter: x509Certificate.notAfter,
    serial: x509Certificate.serial,
    sha256: x509Certificate.sha256,
    keyAlgorithm: algorithms.keyAlgorithm,
    keyCurve: algorithms.keyCurve,
    keyBits: algorithms.keyBits,
    signatureAlgorithm: algorithms.signatureAlgorithm,
  };
}
