import { getEntitlements, getProduct } from '@certleaf/domain';

import { ApiError } from '../../../src/domain/errors/ApiError.js';
import { buildInstallation, buildPendingCertificate } from './records.js';

/** Returns a verifyPurchase handler that grants each paid transaction once. */
export function createGrantingHandler() {
  const productByTransactionId = new Map();

  return ({ productId, transactionId }) => {
    if (transactionId.startsWith('dev-pending-')) {
      throw new ApiError('purchasePending', 'The order is not paid.');
    }
    productByTransactionId.set(transactionId, getProduct(productId));
    const entitlements = getEntitlements([...productByTransactionId.values()]);
    return { installation: buildInstallation(entitlements) };
  };
}

export function createErrorHandler(reason, details) {
  return () => {
    throw new ApiError(
      reason,
      `The request was rejected with ${reason}.`,
      details,
    );
  };
}

/** Returns an importBatch handler that adds the first freeSlotCount entries. */
export function createImportHandler(freeSlotCount) {
  return ({ entries }) => ({
    results: entries.map((entry, index) =>
      index < freeSlotCount
        ? { outcome: 'added', certificate: buildPendingCertificate(entry) }
        : { outcome: 'slotLimit' },
    ),
  });
}
