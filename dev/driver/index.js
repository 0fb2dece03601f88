import {
  isBackendRunning,
  resetBackend,
  startBackend,
  TEST_CHECK_TIMEOUT_MS,
} from '../backend/index.js';
import { assertSavedDataClosed } from '../backend/savedData.js';
import { launchChromium } from './chromium.js';
import { openApp } from './openApp.js';
import { startPreviewServer } from './previewServer.js';

/** Starts Chromium, the preview server, and the backend unless one runs. */
export async function startDriver() {
  await assertSavedDataClosed();
  const browser = await launchChromium();
  const previewServer = await startPreviewServer();
  const backend = (await isBackendRunning())
    ? null
    : await startBackend({ checkTimeoutMs: TEST_CHECK_TIMEOUT_MS });

  return {
    /** Resets the backend, then runs script(app) on a fresh installation. */
    async runApp(script, options) {
      await resetBackend();
      const app = await openApp(
        { browser, previewUrl: previewServer.url },
        options,
      );
      try {
        await script(app);
      } finally {
        await app.close();
      }
    },

    async stop() {
      await browser.close();
      previewServer.stop();
      await backend?.stop();
    },
  };
}
