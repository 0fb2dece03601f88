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
import { listSnapshots, markRenewed } from './certificates/renewals.js';
import {
  updateCertificate,
  updateCertificates,
} from './certificates/updateCertificates.js';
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
import {
  getInstallation,
  registerPushToken,
  updateSettings,
} from './installations/manageInstallation.js';
import { verifyPurchase } from './purchases/verifyPurchase.js';

const MAIL_OPTIONS = {
  requiresPro: true,
  isRateLimited: true,
  secretGroup: 'mail',
};

/** Every callable function. handleRequest takes (adapters, installationId, request). */
export const CALLABLES = {
  getInstallation: {
    handleRequest: getInstallation,
  },
  updateSettings: {
    handleRequest: updateSettings,
  },
  registerPushToken: {
    handleRequest: registerPushToken,
  },
  // Deleting a large installation's history can exceed the default timeout.
  deleteCloudData: {
    handleRequest: deleteCloudData,
    timeoutSeconds: 540,
  },

  addCertificate: {
    handleRequest: addCertificate,
    isRateLimited: true,
  },
  importBatch: {
    handleRequest: importBatch,
    isRateLimited: true,
  },
  checkNow: {
    handleRequest: checkNow,
    isRateLimited: true,
  },
  getCertificate: {
    handleRequest: getCertificate,
  },
  listCertificates: {
    handleRequest: listCertificates,
  },
  updateCertificate: {
    handleRequest: updateCertificate,
  },
  updateCertificates: {
    handleRequest: updateCertificates,
  },
  deleteCertificate: {
    handleRequest: deleteCertificate,
  },
  deleteCertificates: {
    handleRequest: deleteCertificates,
  },

  listEvents: { handleRequest: listEvents },
  markEventsNotified: { handleRequest: markEventsNotified },
  markEventsRead: {
    handleRequest: markEventsRead,
  },

  verifyPurchase: {
    handleRequest: verifyPurchase,
    secretGroup: 'stores',
  },

  listSnapshots: {
    handleRequest: listSnapshots,
    requiresPro: true,
  },
  markRenewed: {
    handleRequest: markRenewed,
    requiresPro: true,
    isRateLimited: true,
  },
  recheckRenewal: {
    handleRequest: checkNow,
    requiresPro: true,
    isRateLimited: true,
  },

  listChannels: {
    handleRequest: listChannels,
    requiresPro: true,
  },
  listDeliveries: {
    handleRequest: listDeliveries,
    requiresPro: true,
  },
  addEmail: {
    handleRequest: addEmail,
    ...MAIL_OPTIONS,
  },
  changeEmailAddress: {
    handleRequest: changeEmailAddress,
    ...MAIL_OPTIONS,
  },
  sendVerificationCode: {
    handleRequest: sendVerificationCode,
    ...MAIL_OPTIONS,
  },
  verifyEmail: {
    handleRequest: verifyEmail,
    requiresPro: true,
  },
  sendTestEmail: {
    handleRequest: sendTestEmail,
    ...MAIL_OPTIONS,
  },
  addWebhook: {
    handleRequest: addWebhook,
    requiresPro: true,
  },
  sendTestWebhook: {
    handleRequest: sendTestWebhook,
    requiresPro: true,
    isRateLimited: true,
  },
  updateChannel: {
    handleRequest: updateChannel,
    requiresPro: true,
  },
  deleteChannel: { handleRequest: deleteChannel },
};
