import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { getMailConfig, mailSecrets } from './adapters/channels/production.js';
import { createAdapters } from './adapters/index.js';
import { createNetwork } from './adapters/network/index.js';
import {
  createStoreVerifier,
  storeSecrets,
} from './adapters/purchases/production.js';
import { createProber } from './adapters/tls/index.js';
import { createFunctions } from './createFunctions.js';

const network = createNetwork();
const adapters = createAdapters({
  firestore: getFirestore(initializeApp()),
  clock: { getNowMs: Date.now },
  logger,
  network,
  prober: createProber(network),
  storeVerifier: createStoreVerifier(),
  getMailConfig,
});

export const {
  addCertificate,
  addEmail,
  addWebhook,
  cancelRenewalWatch,
  changeEmailAddress,
  checkNow,
  createRecoveryCode,
  deleteCertificate,
  deleteCertificates,
  deleteChannel,
  deleteCloudData,
  dispatchAlerts,
  getCertificate,
  getInstallation,
  importBatch,
  listCertificates,
  listChannels,
  listDeliveries,
  listEvents,
  listSnapshots,
  markEventsNotified,
  markEventsRead,
  markRenewed,
  recheckPurchases,
  recheckRenewal,
  registerPushToken,
  runCheckJob,
  runChecks,
  runDeletionJob,
  runDispatchJob,
  runTransferJob,
  sendTestEmail,
  sendTestWebhook,
  sendVerificationCode,
  transferInstallation,
  unsubscribeEmail,
  updateCertificate,
  updateCertificates,
  updateChannel,
  updateEndpoint,
  updateSettings,
  verifyEmail,
  verifyPurchase,
} = createFunctions(adapters, { mail: mailSecrets, stores: storeSecrets });
