import {
  isBackendRunning,
  resetBackend,
  startBackend,
} from '../backend/index.js';
import { buildPreview } from '../preview/bundle.js';
import { launchChromium } from './chromium.js';
import { openApp } from './openApp.js';

const CHECK_TIMEOUT_MS = 3000;

/** Builds the preview and starts Chromium, and the backend unless one runs. */
export async function startDriver() {
  const previewFiles = await buildPreview();
  const browser = await launchChromium();
  const backend = (await isBackendRunning())
    ? null
    : await startBackend({ checkTimeoutMs: CHECK_TIMEOUT_MS });

  return {
    /** Resets the backend, then runs script(app) on a fresh installation. */
    async runApp(script, options) {
      await resetBackend();
      const app = await openApp({ browser, previewFiles }, options);
      try {
        await script(app);
      } finally {
        await app.close();
      }
    },

    async stop() {
      await browser.close();
      await backend?.stop();
    },
  };
}
