import { replaceEndpoint } from '@certleaf/domain';

import { evaluateProbeResult } from '../checks/commitEvaluation.js';
import { createCertificateNotFoundError } from '../requestErrors.js';
import {
  createDuplicateError,
  parseRequestEndpoint,
  probeNewEndpoint,
} from './newEndpoint.js';
import { buildCertificateResponse } from './readCertificates.js';

/**
 * Rejects unless the certificate can have endpoint. hasEndpoint says that it
 * has it already, as after an earlier attempt of the same request.
 */
async function validateUpdate(transaction, certificateId, endpoint) {
  const installation = await transaction.getInstallation();
  const [[certificate], [sameEndpoint]] = await Promise.all([
    transaction.getCertificates([certificateId]),
    transaction.findCertificates(endpoint),
  ]);
  if (!installation || !certificate) {
    throw createCertificateNotFoundError(certificateId);
  }
  if (sameEndpoint && sameEndpoint.id !== certificateId) {
    throw createDuplicateError(sameEndpoint);
  }
  return { installation, certificate, hasEndpoint: Boolean(sameEndpoint) };
}

/** The record is read again, so that an edit during the probe is kept. */
function saveCheckedEndpoint(
  adapters,
  installationId,
  { certificateId, endpoint, probeResult },
) {
  return adapters.installations.runTransaction(
    installationId,
    async transaction => {
      const { installation, certificate, hasEndpoint } = await validateUpdate(
        transaction,
        certificateId,
        endpoint,
      );
      if (hasEndpoint) {
        return certificate;
      }
      await transaction.deleteSnapshots(certificateId);
      const checkResult = evaluateProbeResult(
        adapters,
        installation,
        replaceEndpoint(certificate, endpoint, adapters.clock.getNowMs()),
        probeResult,
      );
      transaction.setSnapshotsAndEvents(installation, checkResult);
      return transaction.setCertificate(checkResult.certificate);
    },
  );
}

/** Nothing is written until the new endpoint has been checked. */
export async function updateEndpoint(adapters, installationId, request) {
  const { certificateId } = request;
  const endpoint = parseRequestEndpoint(request);
  const { installation, certificate, hasEndpoint } =
    await adapters.installations.runTransaction(
      installationId,
      transaction => validateUpdate(transaction, certificateId, endpoint),
      { readOnly: true },
    );
  if (hasEndpoint) {
    return buildCertificateResponse(adapters, installationId, certificate);
  }

  const probeResult = await probeNewEndpoint(
    adapters,
    replaceEndpoint(certificate, endpoint, adapters.clock.getNowMs()),
    installation.settings,
  );
  const savedCertificate = await saveCheckedEndpoint(adapters, installationId, {
    certificateId,
    endpoint,
    probeResult,
  });
  return buildCertificateResponse(adapters, installationId, savedCertificate);
}
