import {
  addEmailRequestSchema,
  addWebhookRequestSchema,
  changeEmailAddressRequestSchema,
  channelRequestSchema,
  listDeliveriesRequestSchema,
  sendTestRequestSchema,
  updateChannelRequestSchema,
  verifyEmailRequestSchema,
} from './channels.js';
import {
  eventIdsRequestSchema,
  listEventsRequestSchema,
  markEventsReadRequestSchema,
} from './events.js';
import { transferInstallationRequestSchema } from './installations.js';
import {
  addCertificateRequestSchema,
  certificateRequestSchema,
  deleteCertificatesRequestSchema,
  emptyRequestSchema,
  importBatchRequestSchema,
  listCertificatesRequestSchema,
  registerPushTokenRequestSchema,
  updateCertificateRequestSchema,
  updateCertificatesRequestSchema,
  updateSettingsRequestSchema,
} from './monitoring.js';
import { verifyPurchaseRequestSchema } from './purchases.js';
import { markRenewedRequestSchema } from './renewals.js';

/** The request schema of every callable function. */
export const REQUEST_SCHEMA_BY_FUNCTION = {
  addCertificate: addCertificateRequestSchema,
  addEmail: addEmailRequestSchema,
  addWebhook: addWebhookRequestSchema,
  cancelRenewalWatch: certificateRequestSchema,
  changeEmailAddress: changeEmailAddressRequestSchema,
  checkNow: certificateRequestSchema,
  createRecoveryCode: emptyRequestSchema,
  deleteCertificate: certificateRequestSchema,
  deleteCertificates: deleteCertificatesRequestSchema,
  deleteChannel: channelRequestSchema,
  deleteCloudData: emptyRequestSchema,
  getCertificate: certificateRequestSchema,
  getInstallation: emptyRequestSchema,
  importBatch: importBatchRequestSchema,
  listCertificates: listCertificatesRequestSchema,
  listChannels: emptyRequestSchema,
  listDeliveries: listDeliveriesRequestSchema,
  listEvents: listEventsRequestSchema,
  listSnapshots: certificateRequestSchema,
  markEventsNotified: eventIdsRequestSchema,
  markEventsRead: markEventsReadRequestSchema,
  markRenewed: markRenewedRequestSchema,
  recheckRenewal: certificateRequestSchema,
  registerPushToken: registerPushTokenRequestSchema,
  sendTestEmail: sendTestRequestSchema,
  sendTestWebhook: sendTestRequestSchema,
  sendVerificationCode: channelRequestSchema,
  transferInstallation: transferInstallationRequestSchema,
  updateCertificate: updateCertificateRequestSchema,
  updateCertificates: updateCertificatesRequestSchema,
  updateChannel: updateChannelRequestSchema,
  updateSettings: updateSettingsRequestSchema,
  verifyEmail: verifyEmailRequestSchema,
  verifyPurchase: verifyPurchaseRequestSchema,
};
