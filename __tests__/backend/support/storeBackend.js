import { createAppStoreVerifier } from '../../../functions/adapters/purchases/appStore.js';
import { createGooglePlayVerifier } from '../../../functions/adapters/purchases/googlePlay.js';
import { getSlotTotal, setUpClient } from './scenarios.js';
import { startAppStoreServer, startGooglePlayServer } from './storeServers.js';

const STORE_BY_PLATFORM = {
  ios: [startAppStoreServer, createAppStoreVerifier],
  android: [startGooglePlayServer, createGooglePlayVerifier],
};

/** Returns a test backend whose production verifier asks a loopback store. */
export async function setUpStoreBackend(t, platform) {
  const [startServer, createVerifier] = STORE_BY_PLATFORM[platform];
  const store = await startServer();
  t.after(store.stop);
  const { backend, client } = setUpClient({
    storeVerifier: {
      listVoidedPlayTokens: async () => [],
      ...createVerifier(store.config),
    },
  });
  await client.callFunction('updateSettings', { expiryDayAlert: true });

  return {
    backend,
    client,
    store,
    verifyPurchase: ({ productId, transactionId, appAccountToken }) =>
      client.callFunction('verifyPurchase', {
        platform,
        productId,
        transactionId,
        appAccountToken,
      }),
    recheckPurchases: () => backend.functions.recheckPurchases.run(),
    getSlotTotal: () => getSlotTotal(client),
  };
}
