import {
  confirmEdit,
  countEditFailure,
  rollBackEdit,
} from '../../domain/sync/edits.js';

export const MAX_EDIT_FAILURE_COUNT = 10;

const TRANSIENT_REASONS = ['serverError', 'unauthenticated', 'rateLimited'];

/**
 * Sends the queued edits in order. Every edit sets absolute values, so one
 * whose response was lost is safe to send again.
 *
 * Returns null when the queue is empty, or {edit, error} when the backend
 * failed on an edit without refusing it. Throws when it is unreachable.
 */
export async function replayEdits({ api, localStore }) {
  while (localStore.getConfirmedData().queuedEdits.length > 0) {
    const [edit] = localStore.getConfirmedData().queuedEdits;
    try {
      const response = await api.callFunction(edit.functionName, edit.request);
      await localStore.updateData(data => confirmEdit(data, edit, response));
    } catch (error) {
      if (error.reason === 'offline') {
        throw error;
      }
      if (!error.reason || TRANSIENT_REASONS.includes(error.reason)) {
        return { edit, error };
      }
      await localStore.updateData(data => rollBackEdit(data, edit, error));
    }
  }
  return null;
}

/**
 * Records that an edit failed although the backend served other requests. One
 * that keeps failing is rolled back, so that it cannot block the queue.
 */
export function recordEditFailure({ localStore }, { edit, error }) {
  const isLastAttempt = edit.failureCount + 1 >= MAX_EDIT_FAILURE_COUNT;
  return localStore.updateData(data =>
    isLastAttempt
      ? rollBackEdit(data, edit, error)
      : countEditFailure(data, edit),
  );
}
