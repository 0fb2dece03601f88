import { OFFER_ANSWERED_KEY } from '../../src/application/recovery/recoveryCode.js';
import { callFunction } from '../backend/client.js';
import { createPurchaseRequest } from '../functions/purchases.js';
import { CLOCK_OFFSET_KEY } from '../preview/clock.js';
import { swipeLeft } from './gestures.js';
import { interceptRequests } from './network.js';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const CONTEXT_OPTIONS = {
  viewport: PHONE_VIEWPORT,
  colorScheme: 'dark',
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
  permissions: ['clipboard-read', 'clipboard-write'],
};

// A page with the preview's localStorage on which the app does not run.
const CLOSED_APP_PATH = '/index.css';

/** Controls the backend as the app's installation, without the app's help. */
function createBackendControls(page) {
  let idToken = null;
  async function getIdToken() {
    idToken ??= await page.evaluate(() => window.certleaf.getIdToken());
    return idToken;
  }

  async function callAsApp(functionName, request) {
    return callFunction(functionName, request, await getIdToken());
  }

  return {
    getIdToken,
    callFunction: callAsApp,

    /** Records a purchase in the backend, bypassing the Store screen. */
    grantProduct: productId =>
      callAsApp('verifyPurchase', createPurchaseRequest(productId)),

    runScheduledFunction: functionName =>
      callFunction('runScheduledFunction', { functionName }),

    /** Moves the backend's clock and the app's. */
    async advanceClock(durationMs) {
      await callFunction('advanceClock', { durationMs });
      await page.evaluate(
        ([key, addedMs]) =>
          localStorage.setItem(
            key,
            Number(localStorage.getItem(key)) + addedMs,
          ),
        [CLOCK_OFFSET_KEY, durationMs],
      );
    },
  };
}

/**
 * Opens a fresh installation. Unless isFirstLaunch, it has already answered the
 * question about renewals and the offer of a recovery code, which would cover
 * the list. Other options are Playwright context options.
 */
export async function openApp(
  { browser, previewUrl },
  { isOffline = false, isFirstLaunch = false, ...contextOptions } = {},
) {
  const errors = [];
  const context = await browser.newContext({
    ...CONTEXT_OPTIONS,
    ...contextOptions,
    baseURL: previewUrl,
  });
  const network = await interceptRequests(context, previewUrl, error =>
    errors.push(error),
  );
  network.setOffline(isOffline);
  const page = await context.newPage();
  page.on('pageerror', error => errors.push(error));
  const backendControls = createBackendControls(page);
  const syncNow = () => page.evaluate(() => window.certleaf.syncNow());

  async function launch() {
    await page.goto('/');
    assertNoErrors();
    await page.getByRole('tablist').waitFor();
  }

  function assertNoErrors() {
    if (errors.length > 0) {
      const stacks = errors.map(error => error.stack || error.message);
      throw new Error(`The app reported errors:\n${stacks.join('\n')}`);
    }
  }

  await launch();
  if (!isOffline) {
    await backendControls.getIdToken();
  }
  if (!isOffline && !isFirstLaunch) {
    await backendControls.callFunction('updateSettings', {
      autoRenewEnabled: false,
    });
    await page.evaluate(
      key => window.certleaf.services.localStore.setCachedValue(key, true),
      OFFER_ANSWERED_KEY,
    );
    await syncNow();
  }

  return {
    ...backendControls,
    page,
    swipeLeft,

    /** Starts the app as a new process, with its storage kept. */
    launch,
    quit: () => page.goto(CLOSED_APP_PATH),
    syncNow,
    openRoute: (name, params) =>
      page.evaluate(
        route => window.certleaf.navigateToRoute(route.name, route.params),
        { name, params },
      ),
    async setOffline(value) {
      network.setOffline(value);
      await page.evaluate(
        eventName => window.dispatchEvent(new Event(eventName)),
        value ? 'offline' : 'online',
      );
    },
    injectFault: network.injectFault,

    /** Runs callback(services, argument) in the page, to reach the fakes. */
    async evaluateServices(callback, argument) {
      const services = await page.evaluateHandle(
        () => window.certleaf.services,
      );
      return services.evaluate(callback, argument);
    },

    /** Rejects if the app threw, reported an error or tried to leave loopback. */
    async close() {
      await context.close();
      assertNoErrors();
    },
  };
}
