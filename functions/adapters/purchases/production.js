import { defineSecret, defineString } from 'firebase-functions/params';

import { createAppStoreVerifier } from './appStore.js';
import {
  createGooglePlayAuthClient,
  createGooglePlayVerifier,
} from './googlePlay.js';

const appId = defineString('STORE_APP_ID', {
  default: 'com.certleaf.app',
  description: 'The iOS bundle identifier and Android package name',
});
const appStoreApiUrl = defineString('APP_STORE_API_URL', {
  default: 'https://api.storekit.apple.com',
});
const appStoreSandboxApiUrl = defineString('APP_STORE_SANDBOX_API_URL', {
  default: 'https://api.storekit-sandbox.apple.com',
});
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID', { default: '' });
const appStoreKeyId = defineString('APP_STORE_KEY_ID', { default: '' });
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const googlePlayApiUrl = defineString('GOOGLE_PLAY_API_URL', {
  default: 'https://androidpublisher.googleapis.com',
});
const googlePlayServiceAccount = defineSecret('GOOGLE_PLAY_SERVICE_ACCOUNT');

export const storeSecrets = [appStorePrivateKey, googlePlayServiceAccount];

/**
 * The first two functions take {platform, productId, transactionId}:
 * - getTransaction resolves {productId, originalTransactionId, state:
 *   'purchased' | 'pending' | 'refunded', environment: 'production' |
 *   'sandbox', appAccountToken, isAcknowledged}, or null when the store has no
 *   such non-consumable transaction for this app.
 * - acknowledgeTransaction tells the store that the product was delivered.
 * - listVoidedPlayTokens resolves the Play purchase tokens that were refunded,
 *   cancelled or charged back in the last 30 days.
 */
export function createStoreVerifier() {
  let verifierByPlatform = null;

  // Parameters have no values while the functions are being deployed.
  function getVerifier({ platform }) {
    verifierByPlatform ??= createPlatformVerifiers();
    return verifierByPlatform[platform];
  }

  return {
    getTransaction: purchase => getVerifier(purchase).getTransaction(purchase),
    acknowledgeTransaction: purchase =>
      getVerifier(purchase).acknowledgeTransaction(purchase),
    listVoidedPlayTokens: () =>
      getVerifier({ platform: 'android' }).listVoidedPlayTokens(),
  };
}

function createPlatformVerifiers() {
  const serviceAccount = JSON.parse(googlePlayServiceAccount.value() || '{}');

  return {
    ios: createAppStoreVerifier({
      apiUrl: appStoreApiUrl.value(),
      sandboxApiUrl: appStoreSandboxApiUrl.value(),
      bundleId: appId.value(),
      issuerId: appStoreIssuerId.value(),
      keyId: appStoreKeyId.value(),
      privateKey: appStorePrivateKey.value(),
    }),
    android: createGooglePlayVerifier({
      apiUrl: googlePlayApiUrl.value(),
      packageName: appId.value(),
      authClient: createGooglePlayAuthClient(serviceAccount),
    }),
  };
}
