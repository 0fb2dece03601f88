import { describeProblems } from '@certleaf/domain';

import { createCertificateNotFoundError } from '../requestErrors.js';

export function toPublicCertificate(certificate) {
  const { checkState, ...publicFields } = certificate;
  const problemTexts = describeProblems(certificate).map(
    ({ code, shortTitle, title, hint }) => [code, { shortTitle, title, hint }],
  );
  return {
    ...publicFields,
    problemTextByCode: Object.fromEntries(problemTexts),
  };
}

/**
 * Returns the API's {certificate, snapshot, otherSnapshots} for a stored
 * certificate. otherSnapshots are the further ones that its addresses name.
 */
export async function buildCertificateResponse(
  adapters,
  installationId,
  certificate,
) {
  const snapshotIds = new Set([
    certificate.currentSnapshotId,
    ...certificate.addresses.map(entry => entry.snapshotId),
  ]);
  const [snapshot = null, ...otherSnapshots] = await Promise.all(
    [...snapshotIds]
      .filter(Boolean)
      .map(id => adapters.certificates.getSnapshot(installationId, id)),
  );
  return {
    certificate: toPublicCertificate(certificate),
    snapshot,
    otherSnapshots,
  };
}

/** Returns {installation, certificate, updateTime}, or null if either is gone. */
export async function findCertificate(adapters, installationId, certificateId) {
  const [installation, certificateDocument] = await Promise.all([
    adapters.installations.getInstallation(installationId),
    adapters.certificates.getCertificateDocument(installationId, certificateId),
  ]);
  return installation && certificateDocument
    ? { ...certificateDocument, installation }
    : null;
}

/** Returns the value of findCertificate, or rejects with notFound. */
export async function loadCertificate(adapters, installationId, certificateId) {
  const loadedCertificate = await findCertificate(
    adapters,
    installationId,
    certificateId,
  );
  if (!loadedCertificate) {
    throw createCertificateNotFoundError(certificateId);
  }
  return loadedCertificate;
}

export async function getCertificate(
  adapters,
  installationId,
  { certificateId },
) {
  const { certificate } = await loadCertificate(
    adapters,
    installationId,
    certificateId,
  );
  return buildCertificateResponse(adapters, installationId, certificate);
}

export async function listCertificates(adapters, installationId, request) {
  const { certificates, syncCursor } =
    await adapters.certificates.listCertificates(
      installationId,
      request.syncCursor,
    );
  return { certificates: certificates.map(toPublicCertificate), syncCursor };
}
