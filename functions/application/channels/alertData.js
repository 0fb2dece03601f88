import { getOldLeafSha256, listDistinct } from '@certleaf/domain';

/** Returns the stored {events} of eventIds, and their {certificates} as they are now. */
export async function loadEventRecords({ channels }, installationId, eventIds) {
  const events = await channels.getEvents(installationId, eventIds);
  const certificates = await channels.getCertificates(
    installationId,
    listDistinct(events, 'certificateId'),
  );
  return { events, certificates };
}

/** Like loadEventRecords, plus the other hosts of each expiring or renewed leaf. */
async function loadAlertData(adapters, installationId, eventIds) {
  const { events, certificates } = await loadEventRecords(
    adapters,
    installationId,
    eventIds,
  );
  const certificateById = new Map(
    certificates.map(certificate => [certificate.id, certificate]),
  );
  const oldSha256s = new Set(
    events.flatMap(
      event =>
        getOldLeafSha256(event, certificateById.get(event.certificateId)) ?? [],
    ),
  );
  const leafCertificates = await adapters.channels.listLeafCertificates(
    installationId,
    [...oldSha256s],
  );
  for (const certificate of leafCertificates) {
    certificateById.set(certificate.id, certificate);
  }
  return { events, certificates: [...certificateById.values()] };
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
