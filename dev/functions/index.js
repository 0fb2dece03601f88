import { LIMITS } from '@certleaf/domain';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createAdapters } from '../../functions/adapters/index.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { correctAbortStatus } from '../backend/firestore.js';
import { getDevMailConfig } from './channels.js';
import { devClock } from './clock.js';
import { createDevCallables } from './devCallables.js';
import { createDevNetwork } from './network.js';
import { createDevProber } from './prober.js';
import { createDevStoreVerifier } from './purchases.js';

const firestore = getFirestore(initializeApp());
firestore.settings({ 'grpc.callInvocationTransformer': correctAbortStatus });
const network = createDevNetwork();
const timeoutMs = Number(
  process.env.DEV_CHECK_TIMEOUT_MS ?? LIMITS.checkTimeoutMs,
);
const functions = createFunctions(
  createAdapters({
    firestore,
    clock: devClock,
    logger,
    network,
    prober: createDevProber(network, { timeoutMs }),
    storeVerifier: createDevStoreVerifier(),
    getMailConfig: getDevMailConfig,
  }),
);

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
} = functions;

export const { advanceClock, runScheduledFunction } = createDevCallables(
  functions,
  firestore,
);
