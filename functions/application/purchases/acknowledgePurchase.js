/**
 * Google Play refunds a purchase that is not acknowledged within 3 days. A
 * failure does not undo the grant: recheckPurchases tries again daily.
 */
export async function acknowledgePurchase(
  adapters,
  purchase,
  storeTransaction,
) {
  if (
    storeTransaction?.state !== 'purchased' ||
    storeTransaction.isAcknowledged
  ) {
    return;
  }
  try {
    await adapters.storeVerifier.acknowledgeTransaction(purchase);
  } catch (error) {
    adapters.logger.error('Acknowledging a purchase failed', {
      purchaseId: purchase.id,
      error: error.stack,
    });
  }
}
