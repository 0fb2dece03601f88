/** Afterwards, no check, delivery or add that is already running can commit. */
async function stopWrites(transaction, nowMs) {
  const installation = await transaction.getInstallation();
  // A check commits only to an existing certificate.
  for (const certificate of await transaction.listCertificates()) {
    transaction.deleteCertificate(certificate.id);
  }
  if (installation) {
    transaction.setInstallation({
      ...installation,
      certificateCount: 0,
      // A delivery is recorded only with PRO.
      proOwned: false,
      // addCertificate commits only while createdAt is unchanged.
      createdAt: nowMs,
    });
  }
}

/** Returns false if a certificate was added after stopWrites. */
async function tryDeleteRecord(transaction) {
  const installation = await transaction.getInstallation();
  if (installation?.certificateCount > 0) {
    return false;
  }
  transaction.deleteInstallation();
  return true;
}

/** The installation's record goes last, so a 404 means that nothing is left. */
export async function deleteCloudData(
  { clock, installations },
  installationId,
) {
  let isDeleted = false;
  while (!isDeleted) {
    await installations.runTransaction(installationId, transaction =>
      stopWrites(transaction, clock.getNowMs()),
    );
    await installations.deleteSubcollections(installationId);
    isDeleted = await installations.runTransaction(
      installationId,
      tryDeleteRecord,
    );
  }
  return {};
}
