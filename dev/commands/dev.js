// Usage: npm run dev [-- --reset]
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';

import { assertBackendStopped, startBackend } from '../backend/index.js';
import { deleteSavedData, readSavedState } from '../backend/savedData.js';
import { getFunctionsUrl } from '../emulators.js';
import { servePreview } from '../preview/bundle.js';
import { STAND_IN_HOSTS } from '../servers/index.js';

const PREVIEW_PORT = 8090;
const METRO_PORT = 8081;

function startMetro() {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const metro = spawn(
    process.execPath,
    [expoCliPath, 'start', '--offline', '--port', METRO_PORT],
    {
      // Headless mode neither downloads DevTools nor advertises on the network.
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  // On a terminal of its own, the CLI would clear it and read the keyboard.
  metro.stdout.pipe(process.stdout);
  process.once('exit', () => metro.kill());
}

function formatStandInHosts() {
  const columnWidth = Math.max(
    ...STAND_IN_HOSTS.map(({ endpoint }) => endpoint.length),
  );
  return STAND_IN_HOSTS.map(
    ({ endpoint, description }) =>
      `  ${endpoint.padEnd(columnWidth)}  ${description}`,
  ).join('\n');
}

const { values: options } = parseArgs({
  options: { reset: { type: 'boolean' } },
});
if (options.reset) {
  await assertBackendStopped();
  deleteSavedData();
}

console.log('Starting the Firebase emulators…');
// On Ctrl-C, startBackend stops the emulators and ends this process.
process.once('SIGINT', () => console.log('\nSaving the data…'));
await startBackend({ keepsData: true, publicDns: true, runSchedules: true });
const previewUrl = await servePreview(PREVIEW_PORT, readSavedState().dataId);
startMetro();

console.log(`
Add any public domain, or one of these stand-ins:
${formatStandInHosts()}
Each also answers without ".northwind-traders", as in expired.example.com.

Certleaf is running. Press Ctrl-C to stop it.
  Browser preview  ${previewUrl}
  Metro            http://localhost:${METRO_PORT} (npm run android, npm run ios)
  Functions        ${getFunctionsUrl()}
  Backend log      build/backend/emulators.log
  Data             .dev-data/ (npm run dev -- --reset deletes it)
`);
