import { id_kp_serverAuth } from '@peculiar/asn1-x509';

import { getExtensions } from '../certificates/extensions.js';
import { isSelfIssued, isSelfSigned, isSignedBy } from './issuers.js';

const TLS_KEY_USAGES = ['digitalSignature', 'keyEncipherment', 'keyAgreement'];

/**
 * Returns the path validation faults of path[index], other than its dates and
 * algorithms. OpenSSL finds these too, but reports only its last error, and
 * none when the server aborts the handshake.
 */
export function getTrustFindings(path, index, { trustStore, host }) {
  const x509Certificate = path[index];
  const issuer = path[index + 1];
  const findings = [];
  if (!issuer && !trustStore.hasCertificate(x509Certificate)) {
    if (index === 0 && isSelfSigned(x509Certificate)) {
      return ['selfSigned'];
    }
    findings.push(index === 0 ? 'incompleteChain' : 'unknownRoot');
  }
  if (issuer && !isSignedBy(x509Certificate, issuer)) {
    findings.push('invalidSignature');
  }
  if (index > 0 && !canIssue(x509Certificate, path.slice(1, index), host)) {
    findings.push('unauthorizedIssuer');
  }
  if (!allowsServerUse(x509Certificate, index === 0)) {
    findings.push('wrongKeyUsage');
  }
  if (getExtensions(x509Certificate).hasUnknownCriticalExtension) {
    findings.push('unknownCriticalExtension');
  }
  return findings;
}

function canIssue(issuer, intermediates, host) {
  const { basicConstraints, keyUsages, allowsHost } = getExtensions(issuer);
  // Version 1 roots have no extensions.
  const isAuthority = basicConstraints?.cA ?? isSelfSigned(issuer);
  const pathLength = intermediates.filter(item => !isSelfIssued(item)).length;
  return (
    isAuthority &&
    pathLength <= (basicConstraints?.pathLenConstraint ?? Infinity) &&
    (!keyUsages || keyUsages.includes('keyCertSign')) &&
    allowsHost(host)
  );
}

function allowsServerUse(x509Certificate, isLeaf) {
  const { keyUsages, extendedKeyUsages } = getExtensions(x509Certificate);
  if (extendedKeyUsages && !extendedKeyUsages.includes(id_kp_serverAuth)) {
    return false;
  }
  return (
    !isLeaf ||
    !keyUsages ||
    keyUsages.some(usage => TLS_KEY_USAGES.includes(usage))
  );
}
