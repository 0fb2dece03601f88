import { decodeJwt, importPKCS8, SignJWT } from 'jose';

import { createUnavailableError, sendStoreRequest } from './storeRequest.js';

const INVALID_TRANSACTION_ID = 4000006;
const TRANSACTION_NOT_FOUND = 4040010;

/** Reads transactions from the App Store Server API. */
export function createAppStoreVerifier(config) {
  const { apiUrl, sandboxApiUrl, bundleId } = config;

  async function getTransaction({ transactionId }) {
    const accessToken = await createAccessToken(config);
    const path = `/inApps/v1/transactions/${encodeURIComponent(transactionId)}`;

    let response = await sendStoreRequest({ url: apiUrl + path, accessToken });
    // Production answers 401 until the app's first release, also in App Review.
    if (
      response.status === 401 ||
      response.data.errorCode === TRANSACTION_NOT_FOUND
    ) {
      response = await sendStoreRequest({
        url: sandboxApiUrl + path,
        accessToken,
      });
    }

    const { errorCode, signedTransactionInfo } = response.data;
    if ([INVALID_TRANSACTION_ID, TRANSACTION_NOT_FOUND].includes(errorCode)) {
      return null;
    }
    if (response.status !== 200) {
      throw createUnavailableError(
        `The App Store answered HTTP ${response.status}.`,
      );
    }

    // The JWS came from Apple over verified TLS, so decoding it suffices.
    const payload = decodeJwt(signedTransactionInfo);
    if (payload.bundleId !== bundleId || payload.type !== 'Non-Consumable') {
      return null;
    }
    return {
      productId: payload.productId,
      originalTransactionId: payload.originalTransactionId,
      state: payload.revocationDate ? 'refunded' : 'purchased',
      environment: payload.environment.toLowerCase(),
      appAccountToken: payload.appAccountToken || null,
      // The app finishes an App Store transaction on the device.
      isAcknowledged: true,
    };
  }

  return { getTransaction };
}

async function createAccessToken({ bundleId, issuerId, keyId, privateKey }) {
  if (!issuerId || !keyId || !privateKey) {
    throw createUnavailableError('The App Store credentials are not set.');
  }

  return new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(await importPKCS8(privateKey, 'ES256'));
}
