import { isIP } from 'node:net';

import { getInvalidReason, getSanMatch, sortFindings } from '@certleaf/domain';

import { getAlgorithms } from './certificates/algorithms.js';
import { selectPath } from './chain/selectPath.js';
import { LEGACY_TLS_VERSIONS } from './handshake.js';

/** Returns the result of one address from the state of its TLS connection. */
export function inspectPeer(peer, check) {
  const path = selectPath(peer, check);
  const leaf = path.items[0].certificate;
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

function createChainItem({ certificate, role, findings }, extraFindings) {
  return {
    ...getCommonFields(certificate),
    role,
    name: certificate.name,
    issuerName: certificate.issuerName,
    findings: sortFindings([...findings, ...extraFindings]),
  };
}

function getCommonFields(certificate) {
  const algorithms = getAlgorithms(certificate);
  return {
    subject: certificate.subject,
    issuer: certificate.issuer,
    notBefore: certificate.notBefore,
    notAfter: certificate.notAfter,
    serial: certificate.serial,
    sha256: certificate.sha256,
    keyAlgorithm: algorithms.keyAlgorithm,
    keyCurve: algorithms.keyCurve,
    keyBits: algorithms.keyBits,
    signatureAlgorithm: algorithms.signatureAlgorithm,
  };
}
