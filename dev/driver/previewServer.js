import path from 'node:path';

import { buildPreview } from '../preview/bundle.js';
import { startHttpServer } from '../servers/loopbackServer.js';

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
  return startHttpServer((request, response) => {
    const file = filesByUrl.get(request.url) ?? filesByUrl.get('/index.html');
    response.setHeader('Content-Type', CONTENT_TYPES[path.extname(file.path)]);
    response.end(file.contents);
  });
}
