import { buffer } from 'node:stream/consumers';

import { startHttpServer } from '../../../../../dev/servers/loopbackServer.js';
import { probeChain } from './probe.js';

export function getUrl(resourceName) {
  return `http://pki.example.com/${resourceName}`;
}

/**
 * Starts the HTTP server behind getUrl. resources maps a name to a body, or to a
 * function of (response, requestBody); other names answer 404.
 */
export async function startRepository(t, resources) {
  const requestedNames = [];
  const { port, stop } = await startHttpServer(async (request, response) => {
    const resourceName = request.url.slice(1);
    const resource = resources[resourceName];
    requestedNames.push(resourceName);
    if (typeof resource === 'function') {
      resource(response, await buffer(request));
    } else {
      response.writeHead(resource ? 200 : 404).end(resource);
    }
  });
  t.after(stop);
  return { port, resources, requestedNames };
}

/** Like probeChain, with a repository that serves resources. */
export async function probeWithResources(t, chain, resources, options) {
  const repository = await startRepository(t, resources);
  return probeChain(t, chain, { repository, ...options });
}
