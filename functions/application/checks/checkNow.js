import {
  buildCertificateResponse,
  getCertificate,
  loadCertificate,
} from '../certificates/readCertificates.js';
import { commitEvaluation, evaluateProbeResult } from './commitEvaluation.js';
import { probeOnDemand } from './probeCertificate.js';
import { queueSharedLeafChecks } from './sharedLeafChecks.js';

/** Returns the result of this check, or of one that started later. */
export async function checkNow(adapters, installationId, { certificateId }) {
  const loadedCertificate = await loadCertificate(
    adapters,
    installationId,
    certificateId,
  );
  const probeResult = await probeOnDemand(
    adapters,
    loadedCertificate.certificate,
    { trigger: 'checkNow', settings: loadedCertificate.installation.settings },
  );
  const checkedCertificate = await commitEvaluation(
    adapters,
    loadedCertificate,
    ({ certificate, installation }) =>
      evaluateProbeResult(adapters, installation, certificate, probeResult),
  );
  await queueSharedLeafChecks(
    adapters,
    [{ ...loadedCertificate, installationId, checkedCertificate }],
    probeResult.startedAt,
  );
  return checkedCertificate
    ? buildCertificateResponse(adapters, installationId, checkedCertificate)
    : getCertificate(adapters, installationId, { certificateId });
}
