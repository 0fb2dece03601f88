import { randomUUID } from 'node:crypto';

import { createCertificate } from '@certleaf/domain';

import { evaluateProbeResult } from '../checks/commitEvaluation.js';
import { buildInstallation } from '../installations/installationRecord.js';
import {
  createInstallationNotFoundError,
  createSlotLimitError,
} from '../requestErrors.js';
import {
  createDuplicateError,
  parseRequestEndpoint,
  probeNewEndpoint,
} from './newEndpoint.js';
import { buildCertificateResponse } from './readCertificates.js';

/**
 * Rejects unless certificate can be added. savedCertificate is set when an
 * earlier attempt of the same request has added it.
 */
async function validateAddition(transaction, installationId, certificate) {
  const storedInstallation = await transaction.getInstallation();
  const [[sameEndpoint], [sameId]] = await Promise.all([
    transaction.findCertificates(certificate),
    transaction.getCertificates([certificate.id]),
  ]);
  if (sameEndpoint?.id === certificate.id) {
    return { savedCertificate: sameEndpoint };
  }
  const duplicate = sameEndpoint ?? sameId;
  if (duplicate) {
    throw createDuplicateError(duplicate);
  }
  const installation =
    storedInstallation ??
    (await buildInstallation(
      transaction,
      installationId,
      certificate.createdAt,
    ));
  if (installation.certificateCount >= installation.slotTotal) {
    throw createSlotLimitError(installation);
  }
  return { installation, storedInstallation };
}

function saveCheckedCertificate(
  adapters,
  installationId,
  { certificate, probeResult, previousInstallation },
) {
  return adapters.installations.runTransaction(
    installationId,
    async transaction => {
      const { savedCertificate, installation, storedInstallation } =
        await validateAddition(transaction, installationId, certificate);
      if (savedCertificate) {
        return savedCertificate;
      }
      const wasDataDeleted =
        previousInstallation &&
        previousInstallation.createdAt !== storedInstallation?.createdAt;
      if (wasDataDeleted) {
        throw createInstallationNotFoundError();
      }

      const checkResult = evaluateProbeResult(
        adapters,
        installation,
        certificate,
        probeResult,
      );
      transaction.setInstallation({
        ...installation,
        certificateCount: installation.certificateCount + 1,
      });
      transaction.setSnapshotsAndEvents(installation, checkResult);
      return transaction.setCertificate(checkResult.certificate);
    },
  );
}

export async function addCertificate(adapters, installationId, request) {
  const certificate = createCertificate(
    { id: randomUUID(), ...request, ...parseRequestEndpoint(request) },
    adapters.clock.getNowMs(),
  );

  // Validated before the probe too, so that an error never waits for a host.
  const { savedCertificate, installation, storedInstallation } =
    await adapters.installations.runTransaction(
      installationId,
      transaction => validateAddition(transaction, installationId, certificate),
      { readOnly: true },
    );
  if (savedCertificate) {
    return buildCertificateResponse(adapters, installationId, savedCertificate);
  }

  const probeResult = await probeNewEndpoint(
    adapters,
    certificate,
    installation.settings,
  );
  const checkedCertificate = await saveCheckedCertificate(
    adapters,
    installationId,
    {
      certificate,
      probeResult,
      previousInstallation: storedInstallation,
    },
  );
  return buildCertificateResponse(adapters, installationId, checkedCertificate);
}
