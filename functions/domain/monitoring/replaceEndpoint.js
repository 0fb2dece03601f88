import { createCertificate } from './certificate.js';
import { updateCheckState } from './checkState.js';

// acceptedFindings is not kept: it would hide a fault of the new endpoint.
const KEPT_FIELD_NAMES = [
  'createdAt',
  'version',
  'label',
  'tags',
  'paused',
  'pausedReason',
  'reminderDays',
  'expiryDayAlert',
  'autoRenewEnabled',
];

/**
 * Returns certificate as a pending record of endpoint, {host, port, connectHost}.
 * It keeps eventCount, so that no event or incident id is repeated.
 */
export function replaceEndpoint(certificate, endpoint, nowMs) {
  const keptFields = KEPT_FIELD_NAMES.map(name => [name, certificate[name]]);
  return updateCheckState(
    {
      ...createCertificate({ id: certificate.id, ...endpoint }, nowMs),
      ...Object.fromEntries(keptFields),
      endpointChangedAt: nowMs,
    },
    { eventCount: certificate.checkState.eventCount },
  );
}
