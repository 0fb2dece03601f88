import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import { text as readText } from 'node:stream/consumers';

import { jwtVerify, SignJWT } from 'jose';

import { startHttpServer } from '../../../dev/servers/loopbackServer.js';
import { createGooglePlayAuthClient } from '../../../functions/adapters/purchases/googlePlay.js';

const APP_ID = 'com.certleaf.app';
const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PLAY_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
const playKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

const exportPem = key => key.export({ type: 'pkcs8', format: 'pem' });

/** getResponse resolves [status, body], or rejects, which answers 401. */
async function startJsonServer(getResponse) {
  let outageStatus = null;
  const server = await startHttpServer(async (request, response) => {
    const [status, body] = outageStatus
      ? [outageStatus]
      : await getResponse(request).catch(() => [401]);
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(body));
  });
  return {
    ...server,
    setOutageStatus(status) {
      outageStatus = status;
    },
  };
}

/** Starts the App Store Server API's production and sandbox environments. */
export async function startAppStoreServer({ isReleased = true } = {}) {
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentials = { issuerId: randomUUID(), keyId: 'A1B2C3D4E5' };
  const transactions = new Map();

  const server = await startJsonServer(async request => {
    const [, environment, transactionId] = request.url.match(
      /^\/(\w+)\/inApps\/v1\/transactions\/(.+)$/,
    );
    const { payload, protectedHeader } = await jwtVerify(
      request.headers.authorization.replace('Bearer ', ''),
      keys.publicKey,
      {
        typ: 'JWT',
        issuer: credentials.issuerId,
        audience: 'appstoreconnect-v1',
        requiredClaims: ['iat', 'exp'],
      },
    );
    if (
      protectedHeader.kid !== credentials.keyId ||
      payload.bid !== APP_ID ||
      payload.exp - payload.iat > 3600 ||
      (environment === 'Production' && !isReleased)
    ) {
      return [401];
    }
    if (!/^\d+$/.test(transactionId)) {
      return [400, { errorCode: 4000006 }];
    }
    const transaction = transactions.get(transactionId);
    if (transaction?.environment !== environment) {
      return [404, { errorCode: 4040010 }];
    }
    const signedTransactionInfo = await new SignJWT(transaction)
      .setProtectedHeader({ alg: 'ES256' })
      .sign(keys.privateKey);
    return [200, { signedTransactionInfo }];
  });

  return {
    ...server,
    config: {
      ...credentials,
      privateKey: exportPem(keys.privateKey),
      bundleId: APP_ID,
      apiUrl: `${server.url}/Production`,
      sandboxApiUrl: `${server.url}/Sandbox`,
    },
    /** Returns the served payload, which a test may change afterwards. */
    addTransaction(fields) {
      const transactionId = String(randomInt(2 ** 47));
      const transaction = {
        transactionId,
        originalTransactionId: transactionId,
        bundleId: APP_ID,
        productId: 'slots_5',
        type: 'Non-Consumable',
        environment: 'Production',
        ...fields,
      };
      transactions.set(transactionId, transaction);
      return transaction;
    },
  };
}

function toProductPurchase(purchase) {
  return {
    productLineItem: [
      {
        productId: purchase.productId,
        productOfferDetails: {
          quantity: 1,
          refundableQuantity: purchase.refundableQuantity,
        },
      },
    ],
    purchaseStateContext: { purchaseState: purchase.purchaseState },
    testPurchaseContext: purchase.isTest ? { fopType: 'TEST' } : undefined,
    acknowledgementState:
      purchase.acknowledgementCount > 0
        ? 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
        : 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/** Returns one voided purchase a page. An empty list is omitted, as Google does. */
function getVoidedPage(purchases, pageIndex) {
  const [purchase, nextPurchase] = purchases
    .filter(({ isVoided }) => isVoided)
    .slice(pageIndex);
  return {
    voidedPurchases: purchase && [{ purchaseToken: purchase.transactionId }],
    tokenPagination: nextPurchase && { nextPageToken: String(pageIndex + 1) },
  };
}

/** Returns the production auth client, with its token requests sent to url. */
function createLoopbackAuthClient(url) {
  const authClient = createGooglePlayAuthClient({
    client_email: 'verifier@example.com',
    private_key: exportPem(playKeys.privateKey),
  });
  authClient.transporter.interceptors.request.add({
    resolved: async options => ({ ...options, url: new URL('/token', url) }),
  });
  return authClient;
}

/** Starts the Google Play Developer API and Google's OAuth token endpoint. */
export async function startGooglePlayServer() {
  const accessToken = randomUUID();
  const handlerByRoute = new Map();
  const purchases = [];

  const server = await startJsonServer(async request => {
    if (request.url === '/token') {
      const form = new URLSearchParams(await readText(request));
      const { payload } = await jwtVerify(
        form.get('assertion'),
        playKeys.publicKey,
      );
      return payload.scope === PLAY_SCOPE
        ? [200, { access_token: accessToken, expires_in: 3600 }]
        : [400, { error: 'invalid_scope' }];
    }
    if (request.headers.authorization !== `Bearer ${accessToken}`) {
      return [401];
    }
    const { pathname, searchParams } = new URL(request.url, server.url);
    if (pathname === `${PLAY_PATH}/voidedpurchases`) {
      return [200, getVoidedPage(purchases, Number(searchParams.get('token')))];
    }
    const handleRequest = handlerByRoute.get(
      `${request.method} ${request.url}`,
    );
    return handleRequest ? handleRequest() : [400, { error: { code: 400 } }];
  });

  return {
    ...server,
    config: {
      apiUrl: server.url,
      packageName: APP_ID,
      authClient: createLoopbackAuthClient(server.url),
    },
    /** Returns the served purchase, which a test may change afterwards. */
    addTransaction(fields) {
      const purchase = {
        transactionId: `${randomUUID()}.AO-J1O_token`,
        productId: 'slots_5',
        purchaseState: 'PURCHASED',
        refundableQuantity: 1,
        isVoided: false,
        acknowledgementCount: 0,
        canAcknowledge: true,
        ...fields,
      };
      const { productId, transactionId } = purchase;
      purchases.push(purchase);
      handlerByRoute.set(
        `GET ${PLAY_PATH}/productsv2/tokens/${transactionId}`,
        () => [200, toProductPurchase(purchase)],
      );
      handlerByRoute.set(
        `POST ${PLAY_PATH}/products/${productId}/tokens/${transactionId}:acknowledge`,
        () => {
          if (!purchase.canAcknowledge) {
            return [503];
          }
          purchase.acknowledgementCount += 1;
          return [204];
        },
      );
      return purchase;
    },
  };
}
