import { X509Certificate } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { isMissingIssuerFinding } from '@certleaf/domain';
import { ContentInfo, SignedData } from 'pkijs';

import { readFields } from '../certificates/fields.js';
import { getExtensions } from '../certificates/extensions.js';
import { hasReadableKey } from './chainReader.js';
import { isSelfSigned, isSignedBy, namesIssuer } from './issuers.js';

const MAX_DEPTH = 3;
const MAX_RESPONSE_BYTE_COUNT = 32 * 1024;
// The DER of the OID 1.2.840.113549.1.7.2, with which a PKCS #7 bundle starts.
const SIGNED_DATA_OID = Buffer.from('06092a864886f70d010702', 'hex');

/**
 * Returns [{sha256, code, details}] with the reason why a path ends at
 * lastCertificate: incompleteChain when its downloaded issuers lead to a trusted
 * root, and unknownRoot when they lead to another. The array is empty when no
 * issuer is missing or no check has found out.
 */
export async function findMissingIssuers(lastCertificate, context) {
  if (
    context.trustStore.hasCertificate(lastCertificate) ||
    isSelfSigned(lastCertificate)
  ) {
    return [];
  }
  const { sha256 } = lastCertificate;
  const finding = await followIssuerUrls(lastCertificate, context);
  if (finding) {
    return [{ sha256, ...finding }];
  }
  return context.certificate.checkState.provenFindings.filter(
    entry => entry.sha256 === sha256 && isMissingIssuerFinding(entry.code),
  );
}

async function followIssuerUrls(lastCertificate, context) {
  const { trustStore } = context;
  const missingIssuerNames = [];
  const createFinding = (code, root) => ({
    code,
    details: { missingIssuerNames, rootName: root.name },
  });

  let subject = lastCertificate;
  while (missingIssuerNames.length < MAX_DEPTH) {
    const issuers = await downloadIssuers(subject, context);
    const issuer = issuers.find(trustStore.findAnchor) ?? issuers[0];
    if (!issuer) {
      return null;
    }
    if (isSelfSigned(issuer)) {
      return createFinding('unknownRoot', issuer);
    }
    missingIssuerNames.push(issuer.name);
    const anchor = trustStore.findAnchor(issuer);
    if (anchor) {
      return createFinding('incompleteChain', anchor);
    }
    subject = issuer;
  }
  return null;
}

/** Returns the certificates at the caIssuers URL of subject that signed it. */
async function downloadIssuers(subject, { fetchResource }) {
  for (const url of subject.issuerUrls) {
    const candidates = await fetchResource({
      cacheKey: `issuers ${url}`,
      url,
      maxByteCount: MAX_RESPONSE_BYTE_COUNT,
      readBody: async chunks => decodeCertificates(await buffer(chunks)),
    });
    const issuers = candidates?.filter(
      issuer => namesIssuer(subject, issuer) && isSignedBy(subject, issuer),
    );
    if (issuers?.length > 0) {
      return issuers;
    }
  }
  return [];
}

/** body is one certificate or a PKCS #7 bundle. Throws when it is malformed. */
function decodeCertificates(body) {
  const encodedCertificates = body.includes(SIGNED_DATA_OID)
    ? splitBundle(body)
    : [body];
  const x509Certificates = encodedCertificates
    .map(bytes => new X509Certificate(bytes))
    .filter(hasReadableKey)
    .map(nodeCertificate => readFields(nodeCertificate.toLegacyObject()));
  // A malformed extension must fail the download, and not later the check.
  x509Certificates.forEach(getExtensions);
  return x509Certificates;
}

function splitBundle(der) {
  const { certificates } = new SignedData({
    schema: ContentInfo.fromBER(der).content,
  });
  return certificates.map(item => Buffer.from(item.toSchema().toBER()));
}
