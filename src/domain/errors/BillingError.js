/**
 * A Billing call that yielded no result. reason is purchaseCancelled,
 * purchasePending, alreadyOwned or billingUnavailable.
 */
export class BillingError extends Error {
  constructor(reason, options) {
    super(`The billing call failed with reason ${reason}.`, options);
    this.name = 'BillingError';
    this.reason = reason;
  }
}
