/**
 * Every collection under an installation, in the order that a transfer moves
 * them. A running check writes snapshots and events beside its certificate, and
 * an attempt writes a delivery beside its message, so each follows its origin.
 * Dispatch needs the channels of an event and the events of a message.
 */
export const SUBCOLLECTION_IDS = [
  'certificates',
  'snapshots',
  'channels',
  'events',
  'messages',
  'deliveries',
];

export function getInstallationsRef(firestore) {
  return firestore.collection('installations');
}

export function getInstallationRef(firestore, installationId) {
  return getInstallationsRef(firestore).doc(installationId);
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

export function getChannelsRef(firestore, installationId) {
  return getInstallationRef(firestore, installationId).collection('channels');
}

export function getMessagesRef(firestore, installationId) {
  return getInstallationRef(firestore, installationId).collection('messages');
}

export function getDeliveriesRef(firestore, installationId) {
  return getInstallationRef(firestore, installationId).collection('deliveries');
}

// The collections below outlive an installation's data.

export function getJobCollectionId(kind) {
  return `${kind}Jobs`;
}

export function getJobsRef(firestore, kind) {
  return firestore.collection(getJobCollectionId(kind));
}

export function getCodeQuotasRef(firestore) {
  return firestore.collection('codeQuotas');
}

export function getPurchasesRef(firestore) {
  return firestore.collection('purchases');
}

export function getRateLimitsRef(firestore) {
  return firestore.collection('rateLimits');
}
