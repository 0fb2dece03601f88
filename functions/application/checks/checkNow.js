import {
  buildCertificateResponse,
  loadCertificate,
} from '../certificates/readCertificates.js';
import { createCertificateNotFoundError } from '../requestErrors.js';
import { checkCertificate } from './checkCertificate.js';

export async function checkNow(adapters, installationId, { certificateId }) {
  const checkedCertificate = await checkCertificate(
    adapters,
    await loadCertificate(adapters, installationId, certificateId),
    () => true,
    'checkNow',
  );
  if (!checkedCertificate) {
    throw createCertificateNotFoundError(certificateId);
  }
  return buildCertificateResponse(adapters, installationId, checkedCertificate);
}
