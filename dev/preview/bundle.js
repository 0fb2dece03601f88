import { fileURLToPath } from 'node:url';

import * as esbuild from 'esbuild';

import { EMULATOR_HOST } from '../emulators.js';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

const LIVE_RELOAD_SCRIPT =
  "new EventSource('/esbuild').addEventListener('change', () => location.reload());";

/** Clears the login, cache, purchases and clock offset of another dataId. */
function getStorageResetScript(dataId) {
  return `if (localStorage.getItem('dev.dataId') !== '${dataId}') {
    localStorage.clear();
    localStorage.setItem('dev.dataId', '${dataId}');
  }`;
}

function getBuildOptions({ isDevelopment }) {
  return {
    absWorkingDir: PREVIEW_DIRECTORY,
    entryPoints: ['index.js', 'index.html'],
    bundle: true,
    write: false,
    outdir: 'output',
    publicPath: '/',
    alias: { 'react-native': 'react-native-web' },
    // Libraries ship their own web builds as .web.js files; the app has none.
    resolveExtensions: ['.web.js', '.js', '.json'],
    // The icon package requires this optional dependency inside a try block.
    external: ['expo-font'],
    jsx: 'automatic',
    loader: {
      '.js': 'jsx',
      '.html': 'copy',
      '.png': 'dataurl',
      '.ttf': 'file',
      '.woff2': 'file',
    },
    define: {
      __DEV__: String(isDevelopment),
      global: 'globalThis',
      'process.env.NODE_ENV': isDevelopment ? '"development"' : '"production"',
    },
    logLevel: 'warning',
  };
}

/** Builds the preview once and returns esbuild's in-memory output files. */
export async function buildPreview() {
  const result = await esbuild.build(getBuildOptions({ isDevelopment: false }));
  return result.outputFiles;
}

/**
 * Serves the preview on loopback and resolves its URL. A source change rebuilds
 * and reloads it. dataId identifies the backend's data.
 */
export async function servePreview(port, dataId) {
  const context = await esbuild.context({
    ...getBuildOptions({ isDevelopment: true }),
    sourcemap: true,
    banner: { js: LIVE_RELOAD_SCRIPT + getStorageResetScript(dataId) },
  });
  await context.watch();
  await context.serve({
    host: EMULATOR_HOST,
    port,
    fallback: `${PREVIEW_DIRECTORY}index.html`,
  });
  return `http://${EMULATOR_HOST}:${port}`;
}
