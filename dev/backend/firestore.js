import { Firestore } from 'firebase-admin/firestore';

import { EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID } from '../emulators.js';

/** Returns an administrator's client of the emulator. Call terminate() on it. */
export function connectFirestore(settings) {
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  return new Firestore({ projectId: PROJECT_ID, ...settings });
}
