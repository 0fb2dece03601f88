/**
 * Reports only changes. The emulators are on loopback, so they are reachable
 * even when the browser starts without a network.
 */
export function createPreviewConnectivity() {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const options = { signal: controller.signal };
      window.addEventListener('online', () => listener(true), options);
      window.addEventListener('offline', () => listener(false), options);
      return () => controller.abort();
    },
  };
}
