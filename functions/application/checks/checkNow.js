import {
  buildCertificateResponse,
  getCertificate,
  loadCertificate,
} from '../certificates/readCertificates.js';
import { checkCertificate } from './checkCertificate.js';

/** Returns the result of this check, or of one that started later. */
export async function checkNow(adapters, installationId, { certificateId }) {
  const checkedCertificate = await checkCertificate(
    adapters,
    await loadCertificate(adapters, installationId, certificateId),
    () => true,
    'checkNow',
  );
  return checkedCertificate
    ? buildCertificateResponse(adapters, installationId, checkedCertificate)
    : getCertificate(adapters, installationId, { certificateId });
}
