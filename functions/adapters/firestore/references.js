export function getInstallationRef(firestore, installationId) {
  return firestore.collection('installations').doc(installationId);
}

export function getCertificatesRef(firestore, installationId) {
  return getInstallationRef(firestore, installationId).collection(
    'certificates',
  );
}

export function getSnapshotsRef(firestore, installationId) {
  return getInstallationRef(firestore, installationId).collection('snapshots');
}

export function getEventsRef(firestore, installationId) {
  return getInstallationRef(firestore, installationId).collection('events');
}

export function getCheckJobsRef(firestore) {
  return firestore.collection('checkJobs');
}
