import {
  getInvalidReason,
  isMissingIssuerFinding,
  sortFindings,
} from '@certleaf/domain';

import { getAlgorithms } from './certificates/algorithms.js';
import { getCrlUrls } from './certificates/extensions.js';

const MAX_UNUSED_CERTIFICATE_COUNT = 8;

/** Returns the result of one handshake; lookups is the value of runLookups. */
export function createHandshakeResult(address, peer, lookups) {
  const { leaf, path } = peer;
  const { provenFindings, notRevokedAsOf, caaConflict } = lookups;
  const chain = path.items.map(item =>
    createChainItem(
      item.x509Certificate,
      item.role,
      getItemFindings(item, peer, provenFindings),
    ),
  );
  const chainFindingDetails = getChainFindingDetails(path, provenFindings);
  const findings = sortFindings([
    ...chain.flatMap(item => item.findings),
    ...peer.connectionFindings,
    ...(caaConflict ? ['caaForbidsIssuer'] : []),
  ]);

  return {
    address,
    failureReason: getInvalidReason(findings),
    findings,
    findingDetails: {
      ...chainFindingDetails,
      ...(caaConflict && { caaForbidsIssuer: caaConflict }),
    },
    expiresAt: path.firstToExpire.notAfter,
    expiringIntermediate:
      path.firstToExpire === leaf ? null : path.firstToExpire.name,
    notRevokedAsOf,
    provenFindings,
    crlUrls: getCrlUrls(leaf),
    servedLeaf: {
      ...getCommonFields(leaf),
      issuerCN: leaf.issuerCN,
      issuerOrganization: leaf.issuerOrganization,
      subjectCN: leaf.subjectCN,
      publicKeySha256: getAlgorithms(leaf).publicKeySha256,
      tlsVersion: peer.tlsVersion,
      cipher: peer.cipher,
      sans: [...leaf.dnsNames, ...leaf.ipAddresses],
      emailSans: leaf.emailAddresses,
      uriSans: leaf.uris,
      chain,
      unusedCertificates: listUnusedCertificates(path),
      findingDetails: chainFindingDetails,
    },
  };
}

function getItemFindings({ x509Certificate, findings }, peer, provenFindings) {
  const provenCodes = provenFindings
    .filter(({ sha256 }) => sha256 === x509Certificate.sha256)
    .map(({ code }) => code);
  // The downloaded issuers correct the guess at why the path ends here.
  const isGuessReplaced = provenCodes.some(isMissingIssuerFinding);
  const isMismatch = x509Certificate === peer.leaf && !peer.coversHost;
  return [
    ...findings.filter(
      code => !(isGuessReplaced && isMissingIssuerFinding(code)),
    ),
    ...provenCodes,
    ...(isMismatch ? ['hostnameMismatch'] : []),
  ];
}

/** Of two certificates with one finding, the one nearer the leaf is named. */
function getChainFindingDetails({ items }, provenFindings) {
  const entries = [
    ...provenFindings.map(({ code, details }) => [code, details]),
    ...items.flatMap(item => Object.entries(item.findingDetails)),
  ];
  return Object.fromEntries(entries.reverse());
}

/** Returns null when the handshake did not list every served certificate. */
function listUnusedCertificates({ items, servedCertificates }) {
  const pathSha256s = items.map(item => item.x509Certificate.sha256);
  return (
    servedCertificates
      ?.filter(({ sha256 }) => !pathSha256s.includes(sha256))
      .slice(0, MAX_UNUSED_CERTIFICATE_COUNT)
      .filter(isDecodable)
      .map(x509Certificate => createChainItem(x509Certificate, 'unused', [])) ??
    null
  );
}

function isDecodable(x509Certificate) {
  try {
    getAlgorithms(x509Certificate);
    return !Number.isNaN(x509Certificate.notAfter - x509Certificate.notBefore);
  } catch {
    return false;
  }
}

function createChainItem(x509Certificate, role, findings) {
  return {
    ...getCommonFields(x509Certificate),
    role,
    name: x509Certificate.name,
    issuerName: x509Certificate.issuerName,
    findings: sortFindings(findings),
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
