import { getInstallationRef } from '../firestore/references.js';

export function getChannelsRef(firestore, installationId) {
  return getInstallationRef(firestore, installationId).collection('channels');
}

export function getMessagesRef(firestore, installationId) {
  return getInstallationRef(firestore, installationId).collection('messages');
}

export function getDeliveriesRef(firestore, installationId) {
  return getInstallationRef(firestore, installationId).collection('deliveries');
}

/** Outside the installation, so that deleting its data resets no limit. */
export function getCodeQuotasRef(firestore) {
  return firestore.collection('codeQuotas');
}
