import {
  getEndpointErrorMessage,
  SANDBOX_LIFETIME_DAYS,
} from '@certleaf/domain';

const MESSAGES_BY_REASON = {
  offline: 'Can’t reach Certleaf. Check your connection and try again.',
  serverError: 'Certleaf’s cloud had a problem. Try again in a moment.',
  unauthenticated: 'Certleaf couldn’t identify this phone. Try again later.',
  invalidRequest: 'Certleaf couldn’t accept that. Check it and try again.',
  notFound: 'That no longer exists.',
  dataDeleted: 'Your cloud data was deleted.',
  deletionUnconfirmed:
    'Couldn’t confirm the deletion. If it went through, the next sync will say so.',
  slotLimit: 'All your slots are in use.',
  duplicate: 'You’re already watching this domain and port.',
  proRequired: 'This needs Certleaf PRO.',
  rateLimited:
    'That’s too many requests in a minute. Wait a moment and try again.',
  checkerUnavailable:
    'Certleaf can’t run checks right now. Try again in a few minutes.',

  invalidRecoveryCode:
    'No setup has this code. Check each character. A code stops working when a new one is created or the cloud data is deleted.',
  installationNotEmpty:
    'The code is right, but a setup only moves to a phone with no certificates, email addresses or webhooks. Back up what you need, then use Delete cloud data in this phone’s Settings.',
  transferInProgress: 'Your setup is being moved. Try again in a moment.',

  billingUnavailable:
    'The store isn’t available right now. Check that you’re signed in to it, then try again.',
  storeUnavailable:
    'The store couldn’t confirm your purchase just now. Try again in a few minutes.',
  purchaseInvalid:
    'The store doesn’t recognize this purchase yet. Try Restore purchases in a few minutes.',
  purchasePending: 'Your payment is still waiting for approval.',
  purchaseCancelled: 'Cancelled. You weren’t charged.',
  purchaseRefunded: 'This purchase was refunded.',
  purchaseExpired: `This was a test purchase, and it ended after ${SANDBOX_LIFETIME_DAYS} days.`,

  emptyFile: 'This file is empty.',
  notText:
    'This file isn’t UTF-8 text. If it’s a spreadsheet, save it as “CSV UTF-8” first.',
  notBackup: 'Not a Certleaf backup. For a list of domains, use Import.',
  unreadableBackup:
    'Not a Certleaf backup. A backup is a small JSON file of UTF-8 text.',
  damagedBackup: 'This backup is cut short or damaged, so nothing was changed.',
  newerBackup:
    'This backup is from a newer version of Certleaf. Update the app to restore it.',
};

/**
 * Returns the text that the user sees for any error. A reason that the backend
 * added after this app's release gets the backend's message.
 */
export function getErrorMessage({ reason, details, message }) {
  if (reason === 'limitExceeded') {
    return `That’s over the limit of ${details.limit}.`;
  }
  return (
    MESSAGES_BY_REASON[reason] ??
    getEndpointErrorMessage(reason) ??
    (reason && message ? message : 'Something went wrong. Try again.')
  );
}
