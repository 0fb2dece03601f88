import {
  applyCertificateEdit,
  applySettings,
  LIMITS,
  RequestError,
} from '@certleaf/domain';

import {
  createCertificateNotFoundError,
  createSlotLimitError,
} from '../requestErrors.js';
import { toPublicCertificate } from './readCertificates.js';
import { getIdsOverSlotLimit } from './slotLimit.js';

async function assertSlotsHeld(transaction, installation, certificateIds) {
  if (installation.certificateCount <= installation.slotTotal) {
    return;
  }
  const idsOverLimit = getIdsOverSlotLimit(
    await transaction.listCertificates(),
    installation.slotTotal,
  );
  if (certificateIds.some(id => idsOverLimit.has(id))) {
    throw createSlotLimitError(installation);
  }
}

/** The request's schema limits addedTags, but not their sum with the stored tags. */
function assertTagsFit({ id, tags }) {
  if (tags.length > LIMITS.maxTagCount) {
    throw new RequestError(
      'invalid-argument',
      'limitExceeded',
      `addedTags would give certificate ${id} ${tags.length} tags.`,
      { field: 'addedTags', limit: LIMITS.maxTagCount },
    );
  }
}

/** Skips unknown ids, so that a queued edit survives a deletion. */
export function updateCertificates(
  adapters,
  installationId,
  { certificateIds, ...changes },
) {
  return adapters.installations.runTransaction(
    installationId,
    async transaction => {
      const installation = await transaction.getInstallation();
      if (!installation) {
        return { certificates: [] };
      }
      if (changes.paused === false) {
        await assertSlotsHeld(transaction, installation, certificateIds);
      }
      const storedCertificates =
        await transaction.getCertificates(certificateIds);
      const nowMs = adapters.clock.getNowMs();
      const certificates = storedCertificates.map(certificate =>
        transaction.updateCertificate(
          applySettings(
            applyCertificateEdit(certificate, changes, nowMs),
            installation.settings,
            nowMs,
          ),
        ),
      );
      certificates.forEach(assertTagsFit);
      const resumedCertificates = certificates.filter(
        (certificate, index) =>
          storedCertificates[index].paused && !certificate.paused,
      );
      transaction.queueChecks(resumedCertificates, nowMs);
      return { certificates: certificates.map(toPublicCertificate) };
    },
  );
}

export async function updateCertificate(
  adapters,
  installationId,
  { certificateId, ...changes },
) {
  const { certificates } = await updateCertificates(adapters, installationId, {
    certificateIds: [certificateId],
    ...changes,
  });
  if (certificates.length === 0) {
    throw createCertificateNotFoundError(certificateId);
  }
  return { certificate: certificates[0] };
}
