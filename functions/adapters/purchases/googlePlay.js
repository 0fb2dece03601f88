import { JWT } from 'google-auth-library';

import { createUnavailableError, sendStoreRequest } from './storeRequest.js';

const INVALID_TOKEN_STATUSES = [400, 404, 410];
const STATE_BY_PURCHASE_STATE = {
  PURCHASED: 'purchased',
  CANCELLED: 'refunded',
};

/** Returns null when serviceAccount, a parsed key file, holds no key. */
export function createGooglePlayAuthClient(serviceAccount) {
  if (!serviceAccount.private_key) {
    return null;
  }
  return new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
  });
}

/**
 * Reads and acknowledges purchases through the Google Play Developer API.
 * transactionId is the purchase token.
 */
export function createGooglePlayVerifier({ apiUrl, packageName, authClient }) {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  async function getTransaction({ transactionId }) {
    const { status, data } = await sendStoreRequest({
      url: `${purchasesUrl}/productsv2/tokens/${encodeURIComponent(transactionId)}`,
      accessToken: await getAccessToken(authClient),
    });
    if (INVALID_TOKEN_STATUSES.includes(status)) {
      return null;
    }
    assertSuccess(status);

    const { purchaseState } = data.purchaseStateContext;
    return {
      productId: data.productLineItem[0].productId,
      originalTransactionId: transactionId,
      state: STATE_BY_PURCHASE_STATE[purchaseState] ?? 'pending',
      environment: data.testPurchaseContext ? 'sandbox' : 'production',
      appAccountToken: null,
      isAcknowledged:
        data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    };
  }

  async function acknowledgeTransaction({ productId, transactionId }) {
    const { status } = await sendStoreRequest({
      method: 'POST',
      url: `${purchasesUrl}/products/${productId}/tokens/${encodeURIComponent(transactionId)}:acknowledge`,
      accessToken: await getAccessToken(authClient),
    });
    assertSuccess(status);
  }

  return { getTransaction, acknowledgeTransaction };
}

function assertSuccess(status) {
  if (status >= 300) {
    throw createUnavailableError(`Google Play answered HTTP ${status}.`);
  }
}

async function getAccessToken(authClient) {
  if (!authClient) {
    throw createUnavailableError('The Google Play credentials are not set.');
  }
  try {
    const { token } = await authClient.getAccessToken();
    return token;
  } catch (error) {
    throw createUnavailableError(
      `The Google access token request failed with ${error.status ?? error.code}.`,
    );
  }
}
