import {
  getAffectedEntries,
  isAddressUnverified,
  isMissingIssuerFinding,
} from '../diagnosis/index.js';
import { deriveUuid } from '../ids.js';
import { listDistinct } from '../listDistinct.js';
import { DAY_MS } from '../time.js';
import { getFaults } from './certificateState.js';
import { updateCheckState } from './checkState.js';
import { roundDownToRun } from './schedule.js';

/** An incident that opens this soon after the last one with its code is damped. */
const REOPEN_WINDOW_MS = 7 * DAY_MS;

/** A damped incident closes once its fault has been absent for this long. */
const DAMPING_PERIOD_MS = DAY_MS;

/** A value of checkState.faultStateByCode. */
const FAULT_STATE_DEFAULTS = {
  // The addresses that have the fault, or had it and are unverified since.
  addresses: [],
  // The SHA-256 of each leaf that had it when it was last seen.
  sha256s: [],
  // While its incident is open, the first of the checks that have not seen it.
  absentSince: null,
  // When its previous incident closed.
  closedAt: null,
};

function getFaultState({ checkState }, code) {
  return { ...FAULT_STATE_DEFAULTS, ...checkState.faultStateByCode[code] };
}

function updateFaultState(certificate, code, changes) {
  return updateCheckState(certificate, {
    faultStateByCode: {
      ...certificate.checkState.faultStateByCode,
      [code]: { ...getFaultState(certificate, code), ...changes },
    },
  });
}

function findIncident({ openIncidents }, code) {
  return openIncidents.find(incident => incident.code === code);
}

/** Does nothing while an incident with code is open. */
export function openIncident(certificate, code, nowMs) {
  if (findIncident(certificate, code)) {
    return certificate;
  }
  const { id, createdAt, checkState, openIncidents } = certificate;
  // Opening an incident increments eventCount, so the id is unique.
  const incidentId = deriveUuid(
    'incident',
    id,
    createdAt,
    checkState.eventCount,
    code,
  );
  return {
    ...certificate,
    openIncidents: [
      ...openIncidents,
      { id: incidentId, code, openedAt: nowMs },
    ],
  };
}

function removeIncident(certificate, code) {
  return {
    ...certificate,
    openIncidents: certificate.openIncidents.filter(
      incident => incident.code !== code,
    ),
  };
}

function closeIncident(certificate, code, nowMs) {
  return updateFaultState(removeIncident(certificate, code), code, {
    ...FAULT_STATE_DEFAULTS,
    closedAt: nowMs,
  });
}

/** Returns whether the incident with code is damped and must stay open at nowMs. */
function isDamped(certificate, code, nowMs) {
  const { absentSince, closedAt } = getFaultState(certificate, code);
  const { openedAt } = findIncident(certificate, code);
  const isReopened =
    closedAt !== null && openedAt - closedAt < REOPEN_WINDOW_MS;
  // absentSince is seconds after the start of its run. Unrounded, the run
  // DAMPING_PERIOD_MS later could still be within the period.
  return (
    isReopened &&
    nowMs < roundDownToRun(absentSince ?? nowMs) + DAMPING_PERIOD_MS
  );
}

function listUnverifiedAddresses(certificate, code) {
  return getFaultState(certificate, code).addresses.filter(address =>
    isAddressUnverified(address, certificate),
  );
}

/** Closes the incident with code, whose fault the check did not see, if that proves a fix. */
function recordAbsence(certificate, code, { trigger, nowMs }) {
  const addresses = listUnverifiedAddresses(certificate, code);
  const isFixed =
    addresses.length === 0 &&
    (trigger === 'checkNow' || !isDamped(certificate, code, nowMs));
  if (isFixed) {
    return closeIncident(certificate, code, nowMs);
  }
  const absentSince = getFaultState(certificate, code).absentSince ?? nowMs;
  return updateFaultState(certificate, code, { addresses, absentSince });
}

/**
 * Returns whether the incident with code is open only for unverified addresses,
 * none of which is among faultyAddresses. It must not hide their fault.
 */
function isSeparateFault(certificate, code, faultyAddresses, nowMs) {
  const { addresses, absentSince } = getFaultState(certificate, code);
  return (
    absentSince !== null &&
    addresses.length > 0 &&
    !addresses.some(address => faultyAddresses.includes(address)) &&
    !isDamped(certificate, code, nowMs)
  );
}

function recordFault(certificate, code, nowMs) {
  const entries = getAffectedEntries(code, certificate);
  const faultyAddresses = listDistinct(entries, 'address');
  const preparedCertificate = isSeparateFault(
    certificate,
    code,
    faultyAddresses,
    nowMs,
  )
    ? closeIncident(certificate, code, nowMs)
    : certificate;
  return updateFaultState(
    openIncident(preparedCertificate, code, nowMs),
    code,
    {
      addresses: [
        ...faultyAddresses,
        ...listUnverifiedAddresses(certificate, code),
      ],
      sha256s: listDistinct(entries, 'sha256'),
      absentSince: null,
    },
  );
}

/**
 * A download of the missing issuers can turn incompleteChain into unknownRoot,
 * or the reverse. For the same leaf, that is the same incident.
 */
function correctIssuerIncident(certificate, faults) {
  const code = faults.find(isMissingIssuerFinding);
  const incident = certificate.openIncidents.find(
    candidate =>
      isMissingIssuerFinding(candidate.code) &&
      !faults.includes(candidate.code),
  );
  if (!code || !incident || findIncident(certificate, code)) {
    return certificate;
  }
  const faultState = getFaultState(certificate, incident.code);
  const isSameLeaf = getAffectedEntries(code, certificate).some(({ sha256 }) =>
    faultState.sha256s.includes(sha256),
  );
  if (!isSameLeaf) {
    return certificate;
  }
  const { [incident.code]: removedState, ...otherStates } =
    certificate.checkState.faultStateByCode;
  const { openIncidents } = removeIncident(certificate, incident.code);
  return updateCheckState(
    {
      ...certificate,
      openIncidents: [...openIncidents, { ...incident, code }],
    },
    { faultStateByCode: { ...otherStates, [code]: faultState } },
  );
}

/** Opens and closes the incidents of a check that obtained a certificate. */
export function updateIncidents(certificate, { trigger, nowMs }) {
  const faults = getFaults(certificate, nowMs);
  let nextCertificate = correctIssuerIncident(
    removeIncident(certificate, 'checkFailing'),
    faults,
  );
  for (const { code } of nextCertificate.openIncidents) {
    if (!faults.includes(code)) {
      nextCertificate = recordAbsence(nextCertificate, code, {
        trigger,
        nowMs,
      });
    }
  }
  for (const code of faults) {
    nextCertificate = recordFault(nextCertificate, code, nowMs);
  }
  return nextCertificate;
}
