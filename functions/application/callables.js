import {
  addCertificateRequestSchema,
  addEmailRequestSchema,
  addWebhookRequestSchema,
  certificateRequestSchema,
  changeEmailAddressRequestSchema,
  channelRequestSchema,
  deleteCertificatesRequestSchema,
  emptyRequestSchema,
  importBatchRequestSchema,
  listCertificatesRequestSchema,
  listDeliveriesRequestSchema,
  listEventsRequestSchema,
  markEventsReadRequestSchema,
  registerPushTokenRequestSchema,
  sendTestRequestSchema,
  updateCertificateRequestSchema,
  updateCertificatesRequestSchema,
  updateChannelRequestSchema,
  updateSettingsRequestSchema,
  verifyEmailRequestSchema,
  verifyPurchaseRequestSchema,
} from '@certleaf/domain';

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
import { listEvents, markEventsRead } from './events.js';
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

/** Every callable function. A handler takes (adapters, installationId, request). */
export const CALLABLES = {
  getInstallation: {
    schema: emptyRequestSchema,
    handleRequest: getInstallation,
  },
  updateSettings: {
    schema: updateSettingsRequestSchema,
    handleRequest: updateSettings,
  },
  registerPushToken: {
    schema: registerPushTokenRequestSchema,
    handleRequest: registerPushToken,
  },
  // Deleting a large installation's history can exceed the default timeout.
  deleteCloudData: {
    schema: emptyRequestSchema,
    handleRequest: deleteCloudData,
    timeoutSeconds: 540,
  },

  addCertificate: {
    schema: addCertificateRequestSchema,
    handleRequest: addCertificate,
    isRateLimited: true,
  },
  importBatch: {
    schema: importBatchRequestSchema,
    handleRequest: importBatch,
    isRateLimited: true,
  },
  checkNow: {
    schema: certificateRequestSchema,
    handleRequest: checkNow,
    isRateLimited: true,
  },
  getCertificate: {
    schema: certificateRequestSchema,
    handleRequest: getCertificate,
  },
  listCertificates: {
    schema: listCertificatesRequestSchema,
    handleRequest: listCertificates,
  },
  updateCertificate: {
    schema: updateCertificateRequestSchema,
    handleRequest: updateCertificate,
  },
  updateCertificates: {
    schema: updateCertificatesRequestSchema,
    handleRequest: updateCertificates,
  },
  deleteCertificate: {
    schema: certificateRequestSchema,
    handleRequest: deleteCertificate,
  },
  deleteCertificates: {
    schema: deleteCertificatesRequestSchema,
    handleRequest: deleteCertificates,
  },

  listEvents: { schema: listEventsRequestSchema, handleRequest: listEvents },
  markEventsRead: {
    schema: markEventsReadRequestSchema,
    handleRequest: markEventsRead,
  },

  verifyPurchase: {
    schema: verifyPurchaseRequestSchema,
    handleRequest: verifyPurchase,
    secretGroup: 'stores',
  },

  listSnapshots: {
    schema: certificateRequestSchema,
    handleRequest: listSnapshots,
    requiresPro: true,
  },
  markRenewed: {
    schema: certificateRequestSchema,
    handleRequest: markRenewed,
    requiresPro: true,
    isRateLimited: true,
  },
  recheckRenewal: {
    schema: certificateRequestSchema,
    handleRequest: checkNow,
    requiresPro: true,
    isRateLimited: true,
  },

  listChannels: {
    schema: emptyRequestSchema,
    handleRequest: listChannels,
    requiresPro: true,
  },
  listDeliveries: {
    schema: listDeliveriesRequestSchema,
    handleRequest: listDeliveries,
    requiresPro: true,
  },
  addEmail: {
    schema: addEmailRequestSchema,
    handleRequest: addEmail,
    ...MAIL_OPTIONS,
  },
  changeEmailAddress: {
    schema: changeEmailAddressRequestSchema,
    handleRequest: changeEmailAddress,
    ...MAIL_OPTIONS,
  },
  sendVerificationCode: {
    schema: channelRequestSchema,
    handleRequest: sendVerificationCode,
    ...MAIL_OPTIONS,
  },
  verifyEmail: {
    schema: verifyEmailRequestSchema,
    handleRequest: verifyEmail,
    requiresPro: true,
  },
  sendTestEmail: {
    schema: sendTestRequestSchema,
    handleRequest: sendTestEmail,
    ...MAIL_OPTIONS,
  },
  addWebhook: {
    schema: addWebhookRequestSchema,
    handleRequest: addWebhook,
    requiresPro: true,
  },
  sendTestWebhook: {
    schema: sendTestRequestSchema,
    handleRequest: sendTestWebhook,
    requiresPro: true,
    isRateLimited: true,
  },
  updateChannel: {
    schema: updateChannelRequestSchema,
    handleRequest: updateChannel,
    requiresPro: true,
  },
  deleteChannel: { schema: channelRequestSchema, handleRequest: deleteChannel },
};
