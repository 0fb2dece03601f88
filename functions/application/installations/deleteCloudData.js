/**
 * The certificates go first and at once: a running check commits only to an
 * existing certificate, so nothing new appears during the rest of the deletion.
 * The installation's record goes last, so a 404 means that nothing is left.
 */
export async function deleteCloudData(adapters, installationId) {
  await adapters.installations.runTransaction(
    installationId,
    async transaction => {
      const installation = await transaction.getInstallation();
      for (const certificate of await transaction.listCertificates()) {
        transaction.deleteCertificate(certificate.id);
      }
      if (installation) {
        transaction.setInstallation({
          ...installation,
          certificateCount: 0,
          // Without PRO, a running delivery writes nothing more.
          proOwned: false,
          // A changed createdAt makes a running addCertificate give up.
          createdAt: adapters.clock.getNowMs(),
        });
      }
    },
  );
  await adapters.installations.deleteInstallation(installationId);
  return {};
}
