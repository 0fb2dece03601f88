import { SECOND_MS } from '@certleaf/domain';
import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { listJobDocuments } from '../backend/jobs.js';
import { SCHEDULED_FUNCTION_NAMES } from '../backend/schedules.js';
import { waitUntil } from '../backend/waitUntil.js';
import { devClock } from './clock.js';

const TIMEOUT_SECONDS = 1800;

function createDevCallable(fields, handleRequest) {
  return onCall({ timeoutSeconds: TIMEOUT_SECONDS }, ({ data }) => {
    const result = z.strictObject(fields).safeParse(data);
    if (!result.success) {
      throw new HttpsError('invalid-argument', z.prettifyError(result.error));
    }
    return handleRequest(result.data);
  });
}

async function haveJobsEnded(firestore) {
  return (await listJobDocuments(firestore, ['queued'])).length === 0;
}

/** The emulator never fires a schedule, so a client has to run each one. */
export function createDevCallables(functions, firestore) {
  return {
    advanceClock: createDevCallable(
      { durationMs: z.number() },
      ({ durationMs }) => {
        devClock.advance(Math.round(durationMs));
        return { nowMs: devClock.getNowMs() };
      },
    ),

    runScheduledFunction: createDevCallable(
      { functionName: z.enum(SCHEDULED_FUNCTION_NAMES) },
      async ({ functionName }) => {
        await functions[functionName].run();
        await waitUntil(() => haveJobsEnded(firestore), {
          description: 'the jobs have ended',
          timeoutMs: TIMEOUT_SECONDS * SECOND_MS,
        });
        return {};
      },
    ),
  };
}
