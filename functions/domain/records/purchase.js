import { readRecord } from './record.js';

/** A verified store transaction. It outlives the installations that hold it. */
export const PURCHASE_DEFAULTS = {
  // Derived from platform and the store's original transaction id.
  id: null,
  // A productId of PRODUCTS.
  productId: null,
  // slots or pro.
  kind: null,
  // The slots that it adds to each installation that holds it.
  slotsAdded: 0,
  // ios or android.
  platform: null,
  // An App Store transaction id or a Play purchase token.
  transactionId: null,
  // production or sandbox, as the store reports it.
  environment: null,
  // The installations that hold it.
  installationIds: [],
  // Whether the order is not paid yet.
  isPending: false,
  // Whether the store has refunded or revoked it.
  isRefunded: false,
  // Whether Google Play has listed it as voided. Unlike isRefunded, it is final.
  isVoided: false,
  // Whether it is a sandbox purchase that is past SANDBOX_LIFETIME_DAYS.
  isExpired: false,
  // When it was first verified.
  createdAt: null,
  // When recheckPurchases next asks the store about it.
  nextRecheckAt: null,
};

export function readPurchase(storedPurchase) {
  return readRecord(PURCHASE_DEFAULTS, storedPurchase);
}
