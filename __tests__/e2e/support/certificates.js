import assert from 'node:assert/strict';

/** Saves a certificate for each of hosts in the backend, and syncs the app. */
export async function seedCertificates(app, hosts) {
  for (const host of hosts) {
    await app.callFunction('addCertificate', { host });
  }
  await app.syncNow();
}

/** Returns the certificates in the backend, sorted by host. */
export async function listSavedCertificates(app) {
  const { certificates } = await app.callFunction('listCertificates');
  return certificates.sort((left, right) =>
    left.host.localeCompare(right.host),
  );
}

export async function listSavedHosts(app) {
  return (await listSavedCertificates(app)).map(({ host }) => host);
}

export async function getOnlyCertificate(app) {
  const certificates = await listSavedCertificates(app);
  assert.equal(certificates.length, 1);
  return certificates[0];
}
