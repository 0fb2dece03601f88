import { RequestError } from '@certleaf/domain';

export function createInstallationNotFoundError(details) {
  return new RequestError(
    'not-found',
    'notFound',
    'The installation has no record.',
    details,
  );
}

export function createCertificateNotFoundError(certificateId) {
  return new RequestError(
    'not-found',
    'notFound',
    `certificateId ${certificateId} does not exist.`,
  );
}

export function createSlotLimitError({ slotTotal }) {
  return new RequestError(
    'resource-exhausted',
    'slotLimit',
    `All ${slotTotal} slots are in use.`,
    { slotTotal },
  );
}
