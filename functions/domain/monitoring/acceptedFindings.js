import {
  getAffectedEntries,
  getInvalidReason,
  hasCheckFailed,
  isMissingIssuerFinding,
  isReasonExplained,
  omitAcceptedFindings,
  sortFindings,
} from '../diagnosis/index.js';
import { updateCheckState } from './checkState.js';

function getFailureReason(certificate) {
  // A reason that no known finding explains comes from a newer backend.
  return hasCheckFailed(certificate) || !isReasonExplained(certificate)
    ? certificate.failureReason
    : getInvalidReason(omitAcceptedFindings(certificate.findings, certificate));
}

/**
 * Returns certificate with the failureReason and the incidents that its
 * acceptedFindings leave. An incident that moves to acceptedIncidents is never
 * closed by a check, so it raises no recovered alert.
 */
export function applyAcceptedFindings(certificate) {
  const { acceptedFindings, acceptedIncidents, openIncidents } = certificate;
  const incidents = [...openIncidents, ...acceptedIncidents];
  const isAccepted = ({ code }) => acceptedFindings.includes(code);
  return {
    ...certificate,
    failureReason: getFailureReason(certificate),
    openIncidents: incidents.filter(incident => !isAccepted(incident)),
    acceptedIncidents: incidents.filter(isAccepted),
  };
}

/**
 * Without findingDetails, incompleteChain or unknownRoot is a guess, which a
 * download of the missing issuers can turn into the other. Returns certificate
 * with that finding of probeResult accepted, if the guess for its leaf was.
 */
export function acceptCorrectedFindings(certificate, { handshakes }) {
  const { acceptedFindings, findings, findingDetails } = certificate;
  const guessedSha256s = acceptedFindings
    .filter(code => isMissingIssuerFinding(code) && !findingDetails[code])
    .flatMap(code => getAffectedEntries(code, certificate))
    .map(({ sha256 }) => sha256);
  const correctedFindings = handshakes
    .filter(({ servedLeaf }) => guessedSha256s.includes(servedLeaf?.sha256))
    .flatMap(handshake => handshake.findings)
    .filter(code => isMissingIssuerFinding(code) && !findings.includes(code));
  return {
    ...certificate,
    acceptedFindings: sortFindings([...acceptedFindings, ...correctedFindings]),
  };
}

/** A check calls it, so undoing an acceptance after a check opens a new incident. */
export function removeAcceptedIncidents(certificate) {
  const { acceptedFindings, checkState } = certificate;
  const faultStates = Object.entries(checkState.faultStateByCode).filter(
    ([code]) => !acceptedFindings.includes(code),
  );
  return updateCheckState(
    { ...certificate, acceptedIncidents: [] },
    { faultStateByCode: Object.fromEntries(faultStates) },
  );
}
