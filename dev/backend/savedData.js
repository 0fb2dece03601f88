// The data of "npm run dev", which no other command may read or change.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { EMULATOR_PORTS } from '../emulators.js';
import { devClock } from '../functions/clock.js';
import { connectFirestore } from './firestore.js';
import { restartUnfinishedJobs } from './jobs.js';
import { isPortListening } from './ports.js';

const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../../.dev-data');
const STATE_FILE = path.join(DATA_DIRECTORY, 'state.json');
// Identifies the emulator that holds the data, also to another checkout.
const MARKER_PATH = 'dev/savedData';

export const SAVED_DATA_DIRECTORIES = {
  certificateDirectory: path.join(DATA_DIRECTORY, 'certificates'),
  exportDirectory: path.join(DATA_DIRECTORY, 'emulators'),
};

async function runWithFirestore(callback) {
  const firestore = connectFirestore();
  try {
    return await callback(firestore);
  } finally {
    await firestore.terminate();
  }
}

function writeSavedState(savedState) {
  fs.mkdirSync(DATA_DIRECTORY, { recursive: true });
  fs.writeFileSync(STATE_FILE, JSON.stringify(savedState));
}

/** Returns {dataId, clockOffsetMs}. dataId changes when the data is reset. */
export function readSavedState() {
  if (!fs.existsSync(STATE_FILE)) {
    writeSavedState({ dataId: randomUUID(), clockOffsetMs: 0 });
  }
  return JSON.parse(fs.readFileSync(STATE_FILE, 'utf8'));
}

export function deleteSavedData() {
  fs.rmSync(DATA_DIRECTORY, { recursive: true, force: true });
}

export function markSavedData() {
  return runWithFirestore(firestore => firestore.doc(MARKER_PATH).set({}));
}

/**
 * Restores what the emulators' import does not: the clock offset and the
 * triggers of unfinished jobs. Resolves {stop}, which saves the clock offset.
 */
export async function openSavedData() {
  const { dataId, clockOffsetMs } = readSavedState();
  devClock.advance(clockOffsetMs);
  await markSavedData();
  await runWithFirestore(restartUnfinishedJobs);
  return {
    stop: () =>
      writeSavedState({ dataId, clockOffsetMs: devClock.getOffsetMs() }),
  };
}

/** Rejects if the running Firestore emulator holds the saved data. */
export async function assertSavedDataClosed() {
  if (!(await isPortListening(EMULATOR_PORTS.firestore))) {
    return;
  }
  const markerDocument = await runWithFirestore(firestore =>
    firestore.doc(MARKER_PATH).get(),
  );
  if (markerDocument.exists) {
    throw new Error(
      'The emulators hold the data of "npm run dev". Stop it first.',
    );
  }
}
