import { RequestError } from '@certleaf/domain';

/**
 * Returns {id, sourceId, targetId, movedCount, documentCount} while an
 * installation is the source or the target of a transfer, and else null.
 */
export function getTransfer(installationDocument) {
  return installationDocument.get('transfer') ?? null;
}

export function createTransferInProgressError({ movedCount, documentCount }) {
  return new RequestError(
    'unavailable',
    'transferInProgress',
    'The installation is being transferred.',
    { movedCount, documentCount },
  );
}
