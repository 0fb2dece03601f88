import path from 'node:path';

import { EMULATOR_HOST, getFunctionsUrl } from '../emulators.js';

// Nothing listens here: routeRequests answers, so the app also starts offline.
export const PREVIEW_URL = `http://${EMULATOR_HOST}:8091`;

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
};

const SERVER_ERROR_RESPONSE = {
  status: 500,
  json: { error: { message: 'INTERNAL', status: 'INTERNAL' } },
};

/** What the app's request to a function meets, by the name of the fault. */
const FAULT_HANDLERS = {
  noResponse: () => {},
  unreachable: route => route.abort(),
  serverError: route => route.fulfill(SERVER_ERROR_RESPONSE),
  async lostResponse(route) {
    await route.fetch();
    await route.abort();
  },
};

/** Serves previewFiles, and reports and blocks what would leave loopback. */
export async function routeRequests(context, previewFiles, onError) {
  await context.route(
    url => url.hostname !== EMULATOR_HOST,
    route => {
      onError(new Error(`Blocked a request to ${route.request().url()}`));
      return route.abort();
    },
  );
  const filesByName = new Map(
    previewFiles.map(file => [path.basename(file.path), file]),
  );
  await context.route(`${PREVIEW_URL}/**`, route => {
    const file =
      filesByName.get(path.basename(route.request().url())) ??
      filesByName.get('index.html');
    return route.fulfill({
      body: Buffer.from(file.contents),
      contentType: CONTENT_TYPES[path.extname(file.path)],
    });
  });
}

/** Applies a fault to the app's calls; returns the function that removes it. */
export async function injectFault(context, functionName, faultName) {
  const url = `${getFunctionsUrl()}/${functionName}`;
  await context.route(url, FAULT_HANDLERS[faultName]);
  return () => context.unroute(url);
}
