import { Firestore, GrpcStatus } from 'firebase-admin/firestore';

import { EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID } from '../emulators.js';

/**
 * The SDK resends a read whose transaction was aborted by a deadlock. It then
 * retries the transaction after Firestore's answer, but not after the
 * emulator's, whose status and text differ. This gives that answer the status
 * ABORTED. It is a value for the setting grpc.callInvocationTransformer.
 */
export function correctAbortStatus(callProperties) {
  callProperties.call.prependListener('error', error => {
    if (error.details === 'Transaction is invalid or closed.') {
      error.code = GrpcStatus.ABORTED;
    }
  });
  return callProperties;
}

/** Returns an administrator's client of the emulator. Call terminate() on it. */
export function connectFirestore(settings) {
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  return new Firestore({
    projectId: PROJECT_ID,
    'grpc.callInvocationTransformer': correctAbortStatus,
    ...settings,
  });
}
