import { addCertificate } from './certificates/addCertificate.js';
import {
  deleteCertificate,
  deleteCertificates,
} from './certificates/deleteCertificates.js';
import { importBatch } from './certificates/importBatch.js';
import {
  getCertificate,
  listCertificates,
} from './certificates/readCertificates.js';
import {
  cancelRenewalWatch,
  listSnapshots,
  markRenewed,
} from './certificates/renewals.js';
import {
  updateCertificate,
  updateCertificates,
} from './certificates/updateCertificates.js';
import { updateEndpoint } from './certificates/updateEndpoint.js';
import {
  addEmail,
  changeEmailAddress,
  sendVerificationCode,
} from './channels/emailChannels.js';
import {
  deleteChannel,
  listChannels,
  listDeliveries,
  updateChannel,
} from './channels/manageChannels.js';
import { sendTestEmail, sendTestWebhook } from './channels/sendTest.js';
import { verifyEmail } from './channels/verificationCodes.js';
import { addWebhook } from './channels/webhookChannels.js';
import { checkNow } from './checks/checkNow.js';
import { listEvents, markEventsNotified, markEventsRead } from './events.js';
import { deleteCloudData } from './installations/deleteCloudData.js';
import { getInstallation } from './installations/getInstallation.js';
import { createRecoveryCode } from './installations/recoveryCodes.js';
import { registerPushToken } from './installations/registerPushToken.js';
import { transferInstallation } from './installations/transferInstallation.js';
import { updateSettings } from './installations/updateSettings.js';
import { verifyPurchase } from './purchases/verifyPurchase.js';

const ON_DEMAND_LIMIT = { getRateLimitName: () => 'onDemand' };
// A resume starts a check, so its limit is lower than that of other edits.
const EDIT_LIMIT = {
  getRateLimitName: ({ paused }) => (paused === false ? 'resume' : 'edit'),
};
const CHANNEL_OPTIONS = {
  getRateLimitName: () => 'channel',
  requiresPro: true,
};
const RECOVERY_OPTIONS = {
  getRateLimitName: () => 'recovery',
  createsInstallation: true,
};
const PRO_OPTIONS = { ...ON_DEMAND_LIMIT, requiresPro: true };
const MAIL_OPTIONS = { ...PRO_OPTIONS, secretGroup: 'mail' };

/**
 * Every callable function. handleRequest takes (adapters, installationId,
 * request). One that only reads has no getRateLimitName, because counting a
 * call is a write. With createsInstallation, an interrupted deletion is
 * finished first.
 */
export const CALLABLES = {
  getInstallation: { handleRequest: getInstallation },
  updateSettings: {
    handleRequest: updateSettings,
    ...EDIT_LIMIT,
    createsInstallation: true,
  },
  registerPushToken: { handleRequest: registerPushToken, ...EDIT_LIMIT },
  deleteCloudData: {
    handleRequest: deleteCloudData,
    getRateLimitName: () => 'deletion',
    // Deleting a large installation's history can exceed the default timeout.
    timeoutSeconds: 540,
  },
  createRecoveryCode: {
    handleRequest: createRecoveryCode,
    ...RECOVERY_OPTIONS,
  },
  transferInstallation: {
    handleRequest: transferInstallation,
    ...RECOVERY_OPTIONS,
    timeoutSeconds: 540,
  },

  addCertificate: {
    handleRequest: addCertificate,
    ...ON_DEMAND_LIMIT,
    createsInstallation: true,
  },
  importBatch: {
    handleRequest: importBatch,
    ...ON_DEMAND_LIMIT,
    createsInstallation: true,
  },
  checkNow: { handleRequest: checkNow, ...ON_DEMAND_LIMIT },
  getCertificate: { handleRequest: getCertificate },
  listCertificates: { handleRequest: listCertificates },
  updateCertificate: { handleRequest: updateCertificate, ...EDIT_LIMIT },
  updateCertificates: { handleRequest: updateCertificates, ...EDIT_LIMIT },
  updateEndpoint: { handleRequest: updateEndpoint, ...ON_DEMAND_LIMIT },
  deleteCertificate: { handleRequest: deleteCertificate, ...EDIT_LIMIT },
  deleteCertificates: { handleRequest: deleteCertificates, ...EDIT_LIMIT },

  listEvents: { handleRequest: listEvents },
  markEventsNotified: { handleRequest: markEventsNotified, ...EDIT_LIMIT },
  markEventsRead: { handleRequest: markEventsRead, ...EDIT_LIMIT },

  verifyPurchase: {
    handleRequest: verifyPurchase,
    getRateLimitName: () => 'purchase',
    createsInstallation: true,
    secretGroup: 'stores',
  },

  listSnapshots: { handleRequest: listSnapshots, requiresPro: true },
  markRenewed: { handleRequest: markRenewed, ...PRO_OPTIONS },
  recheckRenewal: { handleRequest: checkNow, ...PRO_OPTIONS },
  cancelRenewalWatch: {
    handleRequest: cancelRenewalWatch,
    ...EDIT_LIMIT,
    requiresPro: true,
  },

  listChannels: { handleRequest: listChannels, requiresPro: true },
  listDeliveries: { handleRequest: listDeliveries, requiresPro: true },
  addEmail: { handleRequest: addEmail, ...MAIL_OPTIONS },
  changeEmailAddress: { handleRequest: changeEmailAddress, ...MAIL_OPTIONS },
  sendVerificationCode: {
    handleRequest: sendVerificationCode,
    ...MAIL_OPTIONS,
  },
  verifyEmail: { handleRequest: verifyEmail, ...CHANNEL_OPTIONS },
  sendTestEmail: { handleRequest: sendTestEmail, ...MAIL_OPTIONS },
  addWebhook: { handleRequest: addWebhook, ...CHANNEL_OPTIONS },
  sendTestWebhook: { handleRequest: sendTestWebhook, ...PRO_OPTIONS },
  updateChannel: { handleRequest: updateChannel, ...CHANNEL_OPTIONS },
  deleteChannel: { handleRequest: deleteChannel, ...EDIT_LIMIT },
};
