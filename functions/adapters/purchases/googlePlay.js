import { JWT } from 'google-auth-library';

import { createUnavailableError, sendStoreRequest } from './storeRequest.js';

const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** A refund can leave purchaseState at PURCHASED, with refundableQuantity 0. */
function getTransactionState({ purchaseStateContext, productLineItem }) {
  const refundableQuantity =
    productLineItem[0].productOfferDetails?.refundableQuantity;
  switch (purchaseStateContext.purchaseState) {
    case 'PURCHASED':
      return refundableQuantity === 0 ? 'refunded' : 'purchased';
    case 'CANCELLED':
      return 'refunded';
    default:
      return 'pending';
  }
}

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

    return {
      productId: data.productLineItem[0].productId,
      originalTransactionId: transactionId,
      state: getTransactionState(data),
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

  async function listVoidedTokens() {
    const purchaseTokens = [];
    let pageToken;
    do {
      const { status, data } = await sendStoreRequest({
        url: `${purchasesUrl}/voidedpurchases`,
        params: { token: pageToken },
        accessToken: await getAccessToken(authClient),
      });
      assertSuccess(status);
      const { voidedPurchases = [], tokenPagination } = data;
      purchaseTokens.push(
        ...voidedPurchases.map(purchase => purchase.purchaseToken),
      );
      pageToken = tokenPagination?.nextPageToken;
    } while (pageToken);
    return purchaseTokens;
  }

  return {
    getTransaction,
    acknowledgeTransaction,
    // A deployment for the App Store alone has no authClient.
    listVoidedPlayTokens: async () => (authClient ? listVoidedTokens() : []),
  };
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
