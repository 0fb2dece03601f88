import {
  getOldLeafSha256,
  isEndpointEdited,
  listDistinct,
} from '@certleaf/domain';

function indexById(certificates) {
  return new Map(
    certificates.map(certificate => [certificate.id, certificate]),
  );
}

/**
 * Returns the stored {events} of eventIds, and their {certificates} as they are
 * now. It omits an event about an endpoint that its certificate no longer has,
 * to which the certificate's tags do not apply.
 */
export async function loadEventRecords({ channels }, installationId, eventIds) {
  const events = await channels.getEvents(installationId, eventIds);
  const certificates = await channels.getCertificates(
    installationId,
    listDistinct(events, 'certificateId'),
  );
  const certificateById = indexById(certificates);
  const isObsolete = event =>
    certificateById.has(event.certificateId) &&
    isEndpointEdited(event, certificateById.get(event.certificateId));
  return { events: events.filter(event => !isObsolete(event)), certificates };
}

/** Like loadEventRecords, plus the other hosts of each expiring or renewed leaf. */
async function loadAlertData(adapters, installationId, eventIds) {
  const { events, certificates } = await loadEventRecords(
    adapters,
    installationId,
    eventIds,
  );
  const certificateById = indexById(certificates);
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
