import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import { EMULATOR_HOST } from '../emulators.js';
import { buildPreview } from '../preview/bundle.js';

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.ttf': 'font/ttf',
  '.woff2': 'font/woff2',
};

/** Builds the preview once, serves it on a free port and resolves {url, stop}. */
export async function startPreviewServer() {
  const filesByUrl = new Map(
    (await buildPreview()).map(file => [`/${path.basename(file.path)}`, file]),
  );
  const server = createServer((request, response) => {
    const file = filesByUrl.get(request.url) ?? filesByUrl.get('/index.html');
    response.setHeader('Content-Type', CONTENT_TYPES[path.extname(file.path)]);
    response.end(file.contents);
  });
  await once(server.listen(0, EMULATOR_HOST), 'listening');

  return {
    url: `http://${EMULATOR_HOST}:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
