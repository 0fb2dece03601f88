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
  getInstallation: { schema: emptyRequestSchema, handler: getInstallation },
  updateSettings: {
    schema: updateSettingsRequestSchema,
    handler: updateSettings,
  },
  registerPushToken: {
    schema: registerPushTokenRequestSchema,
    handler: registerPushToken,
  },
  // Deleting a large installation's history can exceed the default timeout.
  deleteCloudData: {
    schema: emptyRequestSchema,
    handler: deleteCloudData,
    timeoutSeconds: 540,
  },

  addCertificate: {
    schema: addCertificateRequestSchema,
    handler: addCertificate,
    isRateLimited: true,
  },
  importBatch: {
    schema: importBatchRequestSchema,
    handler: importBatch,
    isRateLimited: true,
  },
  checkNow: {
    schema: certificateRequestSchema,
    handler: checkNow,
    isRateLimited: true,
  },
  getCertificate: { schema: certificateRequestSchema, handler: getCertificate },
  listCertificates: {
    schema: listCertificatesRequestSchema,
    handler: listCertificates,
  },
  updateCertificate: {
    schema: updateCertificateRequestSchema,
    handler: updateCertificate,
  },
  updateCertificates: {
    schema: updateCertificatesRequestSchema,
    handler: updateCertificates,
  },
  deleteCertificate: {
    schema: certificateRequestSchema,
    handler: deleteCertificate,
  },
  deleteCertificates: {
    schema: deleteCertificatesRequestSchema,
    handler: deleteCertificates,
  },

  listEvents: { schema: listEventsRequestSchema, handler: listEvents },
  markEventsRead: {
    schema: markEventsReadRequestSchema,
    handler: markEventsRead,
  },

  verifyPurchase: {
    schema: verifyPurchaseRequestSchema,
    handler: verifyPurchase,
    secretGroup: 'stores',
  },

  listSnapshots: {
    schema: certificateRequestSchema,
    handler: listSnapshots,
    requiresPro: true,
  },
  markRenewed: {
    schema: certificateRequestSchema,
    handler: markRenewed,
    requiresPro: true,
    isRateLimited: true,
  },
  recheckRenewal: {
    schema: certificateRequestSchema,
    handler: checkNow,
    requiresPro: true,
    isRateLimited: true,
  },

  listChannels: {
    schema: emptyRequestSchema,
    handler: listChannels,
    requiresPro: true,
  },
  listDeliveries: {
    schema: listDeliveriesRequestSchema,
    handler: listDeliveries,
    requiresPro: true,
  },
  addEmail: {
    schema: addEmailRequestSchema,
    handler: addEmail,
    ...MAIL_OPTIONS,
  },
  changeEmailAddress: {
    schema: changeEmailAddressRequestSchema,
    handler: changeEmailAddress,
    ...MAIL_OPTIONS,
  },
  sendVerificationCode: {
    schema: channelRequestSchema,
    handler: sendVerificationCode,
    ...MAIL_OPTIONS,
  },
  verifyEmail: {
    schema: verifyEmailRequestSchema,
    handler: verifyEmail,
    requiresPro: true,
  },
  sendTestEmail: {
    schema: sendTestRequestSchema,
    handler: sendTestEmail,
    ...MAIL_OPTIONS,
  },
  addWebhook: {
    schema: addWebhookRequestSchema,
    handler: addWebhook,
    requiresPro: true,
  },
  sendTestWebhook: {
    schema: sendTestRequestSchema,
    handler: sendTestWebhook,
    requiresPro: true,
    isRateLimited: true,
  },
  updateChannel: {
    schema: updateChannelRequestSchema,
    handler: updateChannel,
    requiresPro: true,
  },
  deleteChannel: { schema: channelRequestSchema, handler: deleteChannel },
};
