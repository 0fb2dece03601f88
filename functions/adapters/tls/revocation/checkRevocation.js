import { DAY_MS, MINUTE_MS } from '@certleaf/domain';

import { getCrlUrls } from '../certificates/extensions.js';
import { fetchCrlAnswer } from './crl.js';
import { fetchOcspAnswer } from './ocsp.js';

// Also covers the time that a check waits in its job after nowMs was read.
const MAX_CLOCK_SKEW_MS = 15 * MINUTE_MS;
// For an answer that has no nextUpdate.
const DEFAULT_VALIDITY_MS = 7 * DAY_MS;

/**
 * Returns {provenFindings, notRevokedAsOf} for a path, leaf first.
 * provenFindings has a revoked finding for each certificate that this check or
 * an earlier one found revoked. notRevokedAsOf is the time of the answer for the
 * leaf, or null unless every certificate that names a source has an answer.
 */
export async function checkRevocation(x509Certificates, context) {
  const isTrusted = context.trustStore.hasCertificate(x509Certificates.at(-1));
  const issuers = isTrusted ? x509Certificates.slice(1) : [];
  const answers = await Promise.all(
    issuers.map((issuer, index) =>
      fetchAnswer(x509Certificates[index], issuer, context),
    ),
  );

  const provenFindings = x509Certificates.flatMap(({ sha256, name }, index) => {
    const revocation = answers[index]?.revocation;
    if (!revocation) {
      return context.certificate.checkState.provenFindings.filter(
        entry => entry.sha256 === sha256 && entry.code === 'revoked',
      );
    }
    const details = {
      ...revocation,
      intermediateName: index === 0 ? null : name,
    };
    return { sha256, code: 'revoked', details };
  });
  const isComplete = answers.every(
    (answer, index) =>
      answer || listSources(x509Certificates[index]).length === 0,
  );
  return {
    provenFindings,
    notRevokedAsOf: isComplete && answers[0] ? answers[0].thisUpdate : null,
  };
}

function listSources(x509Certificate) {
  return [
    ...getCrlUrls(x509Certificate).map(url => [url, fetchCrlAnswer]),
    ...x509Certificate.ocspUrls.map(url => [url, fetchOcspAnswer]),
  ];
}

/**
 * Returns {thisUpdate, nextUpdate, revocation} from the first source with a
 * current, verified answer, or null. revocation is {revokedAt, reason} or null.
 */
async function fetchAnswer(x509Certificate, issuer, context) {
  const { nowMs } = context;
  for (const [url, fetchSourceAnswer] of listSources(x509Certificate)) {
    const answer = await fetchSourceAnswer(
      { url, x509Certificate, issuer },
      context,
    );
    if (answer && isCurrent(answer, nowMs)) {
      // An issuer may forget a revocation once the certificate has expired.
      return answer.revocation || x509Certificate.notAfter >= nowMs
        ? answer
        : null;
    }
  }
  return null;
}

function isCurrent(
  { thisUpdate, nextUpdate = thisUpdate + DEFAULT_VALIDITY_MS },
  nowMs,
) {
  return thisUpdate - MAX_CLOCK_SKEW_MS <= nowMs && nowMs <= nextUpdate;
}
