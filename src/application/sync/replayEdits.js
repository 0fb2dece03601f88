import {
  confirmEdit,
  dequeueEdit,
  rollBackEdit,
} from '../../domain/sync/edits.js';
import { isInstallationReplaced } from '../../domain/sync/localData.js';
import { reportUnexpectedError } from '../reportUnexpectedError.js';
import { fetchInstallation } from './fetchInstallation.js';

const TRANSIENT_REASONS = [
  'serverError',
  'unauthenticated',
  'rateLimited',
  'transferInProgress',
];

/**
 * Returns whether edit would create the record again after another phone has
 * deleted or transferred it. The backend ignores the other edits in that case.
 */
async function isObsolete({ api, localStore }, edit) {
  if (edit.functionName !== 'updateSettings') {
    return false;
  }
  const data = localStore.getConfirmedData();
  const { installation } = await fetchInstallation(api);
  return isInstallationReplaced(data, installation);
}

/** Returns null once edit has left the queue, and else its transient error. */
async function sendEdit(services, edit) {
  const { api, localStore } = services;
  try {
    if (await isObsolete(services, edit)) {
      await localStore.updateData(data => dequeueEdit(data, edit));
      return null;
    }
    const response = await api.callFunction(edit.functionName, edit.request);
    await localStore.updateData(data => confirmEdit(data, edit, response));
  } catch (error) {
    if (error.reason === 'offline') {
      throw error;
    }
    if (!error.reason || TRANSIENT_REASONS.includes(error.reason)) {
      reportUnexpectedError(services, error);
      return error;
    }
    await localStore.updateData(data => rollBackEdit(data, edit, error));
  }
  return null;
}

/**
 * Sends the queued edits in order. Every edit sets absolute values, so one
 * whose response was lost is safe to send again. After a transient error, the
 * edits of that function stay queued and those of the others are still sent.
 *
 * Returns the first transient error, or null. Throws when the backend is
 * unreachable.
 */
export async function replayEdits(services) {
  const errorByFunction = new Map();
  const findNextEdit = () =>
    services.localStore
      .getConfirmedData()
      .queuedEdits.find(
        ({ functionName }) => !errorByFunction.has(functionName),
      );

  for (let edit = findNextEdit(); edit; edit = findNextEdit()) {
    const error = await sendEdit(services, edit);
    if (error !== null) {
      errorByFunction.set(edit.functionName, error);
    }
  }
  const [firstError = null] = errorByFunction.values();
  return firstError;
}
