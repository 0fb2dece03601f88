import {
  getInvalidReason,
  hasCheckFailed,
  isReasonExplained,
  omitAcceptedFindings,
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

/** From here on, a finding that is no longer accepted opens a new incident. */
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
