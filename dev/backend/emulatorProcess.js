import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  appendFileSync,
  mkdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { PROJECT_ID } from '../emulators.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
// The CLI writes its debug logs into its working directory.
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/backend');
const LOG_FILE = path.join(OUTPUT_DIRECTORY, 'emulators.log');
const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

const CLI_ENVIRONMENT = {
  // These three keep the CLI and the Admin SDK on loopback.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  // The origin of the CLI's message of the day; it continues without one.
  FIREBASE_REALTIME_URL: 'http://127.0.0.1',
  // Discovers the functions through a file, which is faster than over HTTP.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // The emulator starts a process for each concurrent call, up to this count.
  // runScheduledFunction holds one while it waits for up to 10 dispatch jobs.
  FUNCTIONS_EMULATOR_PARALLEL: '12',
};

/** Copies the output of child to LOG_FILE, and resolves whether it became ready. */
function followOutput(child, printLogs) {
  writeFileSync(LOG_FILE, '');
  return new Promise(resolve => {
    child.on('close', () => resolve(false));
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        appendFileSync(LOG_FILE, `${line}\n`);
        if (printLogs) {
          console.log(line);
        }
        if (line.includes(LOAD_FAILURE_MESSAGE)) {
          resolve(false);
        } else if (line.includes(READY_MESSAGE)) {
          resolve(true);
        }
      });
    }
  });
}

/**
 * Starts the Firebase emulators, and resolves {stop} once they are ready. With
 * exportDirectory, they load their data from it and save it there on stop.
 */
export async function startEmulators({
  environment,
  exportDirectory,
  printLogs,
}) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const dataOptions = exportDirectory
    ? [`--import=${exportDirectory}`, '--export-on-exit']
    : [];
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${path.join(ROOT_DIRECTORY, 'firebase.dev.json')}`,
      ...dataOptions,
    ],
    {
      cwd: OUTPUT_DIRECTORY,
      env: { ...process.env, ...CLI_ENVIRONMENT, ...environment },
      stdio: ['ignore', 'pipe', 'pipe'],
      // Only stop() may signal the CLI: after a second signal, such as the
      // terminal's Ctrl-C, it exits and leaves the Firestore emulator running.
      detached: true,
    },
  );
  await once(child, 'spawn').catch(cause => {
    throw new Error('The Firebase CLI (firebase) is not on PATH.', { cause });
  });

  const pendingExit = once(child, 'exit');
  const terminateChild = () => child.killed || child.kill('SIGTERM');
  process.once('exit', terminateChild);

  async function stop() {
    process.off('exit', terminateChild);
    terminateChild();
    await pendingExit;
  }

  if (!(await followOutput(child, printLogs))) {
    await stop();
    throw new Error(`The emulators did not start:\n${readFileSync(LOG_FILE)}`);
  }
  return { stop };
}
