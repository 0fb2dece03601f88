import {
  buildCertificateResponse,
  loadCertificate,
} from '../certificates/readCertificates.js';
import { createCertificateNotFoundError } from '../refusals.js';
import {
  commitEvaluation,
  evaluateProbeResult,
  probeCertificate,
} from './checkCertificate.js';

export async function checkNow(adapters, installationId, { certificateId }) {
  const loadedCertificate = await loadCertificate(
    adapters,
    installationId,
    certificateId,
  );
  const probeResult = await probeCertificate(
    adapters,
    loadedCertificate.certificate,
  );
  const checkedCertificate = await commitEvaluation(
    adapters,
    loadedCertificate,
    certificate =>
      evaluateProbeResult(
        adapters,
        loadedCertificate.installation,
        certificate,
        probeResult,
      ),
  );
  if (!checkedCertificate) {
    throw createCertificateNotFoundError(certificateId);
  }
  return buildCertificateResponse(adapters, installationId, checkedCertificate);
}
