// The steps that addCertificate and updateEndpoint share.
import {
  formatEndpoint,
  getLookupError,
  getTargetHost,
  parseEndpointFields,
  RequestError,
} from '@certleaf/domain';

import { probeOnDemand } from '../checks/probeCertificate.js';

/** reason is an error of parseEndpointFields. field is connectHost or undefined. */
function createEndpointError(reason, field) {
  return new RequestError(
    'invalid-argument',
    reason,
    `${field ?? 'host'} and port are not a public endpoint: ${reason}.`,
    field && { field },
  );
}

export function createDuplicateError(savedCertificate) {
  return new RequestError(
    'already-exists',
    'duplicate',
    `Certificate ${savedCertificate.id} already monitors ${formatEndpoint(savedCertificate)}.`,
    { certificateId: savedCertificate.id },
  );
}

/** Returns the {host, port, connectHost} of request, or throws. */
export function parseRequestEndpoint(request) {
  const endpoint = parseEndpointFields(request);
  if (endpoint.error) {
    throw createEndpointError(endpoint.error, endpoint.field);
  }
  return endpoint;
}

/** Returns the first ProbeResult of certificate, or rejects if DNS shows it to be unusable. */
export async function probeNewEndpoint(adapters, certificate, settings) {
  const probeResult = await probeOnDemand(adapters, certificate, {
    trigger: 'add',
    settings,
  });
  const reason = getLookupError(getTargetHost(certificate), probeResult);
  if (reason) {
    throw createEndpointError(
      reason,
      certificate.connectHost ? 'connectHost' : undefined,
    );
  }
  return probeResult;
}
