import { upsertCertificates } from '../../domain/sync/localData.js';
import { upsertQueryResult } from '../../domain/sync/queryResults.js';
import { publishState } from './publishState.js';
import { syncData } from './syncData.js';

async function storeResult(services, getNextData) {
  await services.localStore.updateData(data => ({
    ...getNextData(data),
    storedResultCount: data.storedResultCount + 1,
  }));
  // The call may have changed more than it returned, such as raising an alert.
  syncData(services);
  await publishState(services);
}

/** Stores certificates that a backend call returned. */
export function storeCertificates(services, certificates) {
  return storeResult(services, data => upsertCertificates(data, certificates));
}

/** Stores the response of a call that checked a certificate. */
export function storeCheckResult(services, response) {
  const { certificate } = response;
  const query = {
    functionName: 'getCertificate',
    request: { certificateId: certificate.id },
    response,
  };
  return storeResult(services, data =>
    upsertQueryResult(
      upsertCertificates(data, [certificate]),
      query,
      services.clock.getNowMs(),
    ),
  );
}

/** Stores the installation that a backend call returned. */
export function storeInstallation(services, installation) {
  return storeResult(services, data => ({ ...data, installation }));
}
