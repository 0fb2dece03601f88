/**
 * Google Play refunds a purchase that is not acknowledged within 3 days. A
 * failure does not undo the grant: recheckPurchases tries again daily.
 */
export async function acknowledgePurchase(adapters, purchase, transaction) {
  if (transaction.state !== 'purchased' || transaction.isAcknowledged) {
    return;
  }
  try {
    await adapters.storeVerifier.acknowledgeTransaction(purchase);
  } catch (error) {
    adapters.logger.error(
      `Acknowledging purchase ${purchase.id} failed: ${error.message}`,
    );
  }
}
