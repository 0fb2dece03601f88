import { EMULATOR_HOST, getFunctionsUrl } from '../emulators.js';

const SERVER_ERROR_RESPONSE = {
  status: 500,
  json: { error: { message: 'INTERNAL', status: 'INTERNAL' } },
};

const HANDLERS_BY_FAULT = {
  noResponse: () => {},
  unreachable: route => route.abort(),
  serverError: route => route.fulfill(SERVER_ERROR_RESPONSE),
  async lostResponse(route) {
    await route.fetch();
    await route.abort();
  },
};

/**
 * Intercepts the requests of context, and returns the controls of its network.
 * A request that would leave loopback is blocked and reported to onError.
 * previewUrl stays reachable, so the app also starts offline.
 */
export async function interceptRequests(context, previewUrl, onError) {
  const faultsByUrl = new Map();
  let isOffline = false;

  function handleRoute(route) {
    const url = route.request().url();
    if (new URL(url).hostname !== EMULATOR_HOST) {
      onError(new Error(`Blocked a request to ${url}`));
      return route.abort();
    }
    const fault = isOffline ? 'unreachable' : faultsByUrl.get(url);
    return fault ? HANDLERS_BY_FAULT[fault](route) : route.continue();
  }

  await context.route(url => url.origin !== previewUrl, handleRoute);

  return {
    setOffline(value) {
      isOffline = value;
    },

    /** Applies fault to the calls of functionName; returns its remover. */
    injectFault(functionName, fault) {
      const url = `${getFunctionsUrl()}/${functionName}`;
      faultsByUrl.set(url, fault);
      return () => faultsByUrl.delete(url);
    },
  };
}
