import { publishState } from './publishState.js';
import { syncData } from './syncData.js';

/**
 * Shows the effect of a backend call at once and sends it with the next sync.
 * Resolves when the edit is saved on the phone.
 */
export async function queueEdit(services, functionName, request) {
  const edit = {
    id: services.createId(),
    functionName,
    request,
    queuedAt: services.clock.getNowMs(),
  };
  await services.localStore.updateData(data => ({
    ...data,
    queuedEdits: [...data.queuedEdits, edit],
  }));
  syncData(services);
  await publishState(services);
}
