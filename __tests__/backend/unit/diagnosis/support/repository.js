import http from 'node:http';
import { buffer } from 'node:stream/consumers';

import { startLoopbackServer } from '../../../../../dev/servers/loopbackServer.js';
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
  const httpServer = http.createServer(async (request, response) => {
    const resourceName = request.url.slice(1);
    const resource = resources[resourceName];
    requestedNames.push(resourceName);
    if (typeof resource === 'function') {
      resource(response, await buffer(request));
    } else {
      response.writeHead(resource ? 200 : 404).end(resource);
    }
  });
  const { port, stop } = await startLoopbackServer(socket =>
    httpServer.emit('connection', socket),
  );
  t.after(stop);
  return { port, resources, requestedNames };
}

/** Is probeChain with a repository of resources. */
export async function probeWithResources(t, chain, resources, options) {
  const repository = await startRepository(t, resources);
  return probeChain(t, chain, { repository, ...options });
}
