import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';

import { createStoreVerifier } from '../../../../functions/adapters/purchases/production.js';
import { startAppStoreServer } from '../../support/storeServers.js';

const originalEnvironment = process.env;

afterEach(() => {
  process.env = originalEnvironment;
});

for (const platform of ['ios', 'android']) {
  test(`the ${platform} verifier rejects without credentials`, async () => {
    process.env = {
      APP_STORE_PRIVATE_KEY: '',
      GOOGLE_PLAY_SERVICE_ACCOUNT: '',
    };
    const request = { platform, productId: 'pro', transactionId: 'dev-1' };

    await assert.rejects(createStoreVerifier().getTransaction(request), {
      reason: 'storeUnavailable',
      message: /credentials are not set/,
    });
  });
}

test('the verifier reads its settings on first use', async t => {
  const server = await startAppStoreServer();
  t.after(server.stop);
  const verifier = createStoreVerifier();
  process.env = {
    STORE_APP_ID: server.config.bundleId,
    APP_STORE_API_URL: server.config.apiUrl,
    APP_STORE_SANDBOX_API_URL: server.config.sandboxApiUrl,
    APP_STORE_ISSUER_ID: server.config.issuerId,
    APP_STORE_KEY_ID: server.config.keyId,
    APP_STORE_PRIVATE_KEY: server.config.privateKey,
    GOOGLE_PLAY_SERVICE_ACCOUNT: '{}',
  };
  const { transactionId } = server.addTransaction({ environment: 'Sandbox' });

  const { state } = await verifier.getTransaction({
    platform: 'ios',
    transactionId,
  });

  assert.equal(state, 'purchased');
});

test('without Google Play credentials, no purchase is voided', async () => {
  process.env = {
    APP_STORE_PRIVATE_KEY: '',
    GOOGLE_PLAY_SERVICE_ACCOUNT: '{}',
  };

  assert.deepEqual(await createStoreVerifier().listVoidedPlayTokens(), []);
});
