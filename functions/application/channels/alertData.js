import { listDistinct, sortByUrgency } from '@certleaf/domain';

/** Returns the stored events of eventIds, and their certificates as they are now. */
export async function loadAlertData({ channels }, installationId, eventIds) {
  const events = await channels.getEvents(installationId, eventIds);
  const certificates = await channels.getCertificates(
    installationId,
    listDistinct(events, 'certificateId'),
  );
  return { events: sortByUrgency(events), certificates };
}

/** Returns a loader that reads a message's data once for all equal messages. */
export function createAlertDataLoader(adapters) {
  const alertDataByKey = new Map();

  return ({ installationId, eventIds }) => {
    const key = [installationId, ...eventIds].join();
    if (!alertDataByKey.has(key)) {
      alertDataByKey.set(
        key,
        loadAlertData(adapters, installationId, eventIds),
      );
    }
    return alertDataByKey.get(key);
  };
}
