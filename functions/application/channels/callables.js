import {
  addEmailRequestSchema,
  addWebhookRequestSchema,
  changeEmailAddressRequestSchema,
  channelRequestSchema,
  listChannelsRequestSchema,
  listDeliveriesRequestSchema,
  sendTestRequestSchema,
  updateChannelRequestSchema,
  verifyEmailRequestSchema,
} from '@certleaf/domain';

import {
  addEmail,
  changeEmailAddress,
  sendVerificationCode,
} from './emailChannels.js';
import {
  deleteChannel,
  listChannels,
  listDeliveries,
  updateChannel,
} from './manageChannels.js';
import { sendTestEmail, sendTestWebhook } from './sendTest.js';
import { verifyEmail } from './verificationCodes.js';
import { addWebhook } from './webhookChannels.js';

const MAIL_OPTIONS = {
  requiresPro: true,
  isRateLimited: true,
  sendsMail: true,
};

export const channelCallables = {
  listChannels: {
    schema: listChannelsRequestSchema,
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
