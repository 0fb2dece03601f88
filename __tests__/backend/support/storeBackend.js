import { createAppStoreVerifier } from '../../../functions/adapters/purchases/appStore.js';
import { createGooglePlayVerifier } from '../../../functions/adapters/purchases/googlePlay.js';
import { startAppStoreServer, startGooglePlayServer } from './storeServers.js';
import { createTestBackend } from './testBackend.js';

const STORE_BY_PLATFORM = {
  ios: [startAppStoreServer, createAppStoreVerifier],
  android: [startGooglePlayServer, createGooglePlayVerifier],
};

/** Starts a test backend whose production verifier asks a loopback store. */
export async function startStoreBackend(context, platform) {
  const [startServer, createVerifier] = STORE_BY_PLATFORM[platform];
  const store = await startServer();
  context.after(store.stop);
  const backend = createTestBackend({
    storeVerifier: createVerifier(store.config),
  });
  const client = backend.createClient();
  await client.callFunction('updateSettings', { expiryDayAlert: true });

  return {
    backend,
    store,
    verifyPurchase: ({ productId, transactionId, appAccountToken }) =>
      client.callFunction('verifyPurchase', {
        platform,
        productId,
        transactionId,
        appAccountToken,
      }),
    recheckPurchases: () => backend.functions.recheckPurchases.run(),
    async getSlotTotal() {
      const { installation } = await client.callFunction('getInstallation');
      return installation.slotTotal;
    },
  };
}
