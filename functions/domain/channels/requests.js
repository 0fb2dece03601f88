import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { emailAddressSchema } from './emailAddress.js';
import { webhookFormatSchema } from './webhookFormats.js';

const channelId = z.uuid();
const id = z.uuid().optional();
const secret = z.string().trim().nullable().optional();

export const listChannelsRequestSchema = z.strictObject({});

export const channelRequestSchema = z.strictObject({ channelId });

export const addEmailRequestSchema = z.strictObject({
  id,
  address: emailAddressSchema,
});

export const verifyEmailRequestSchema = z.strictObject({
  channelId,
  code: z.string().length(LIMITS.verificationCodeLength).regex(/^\d+$/),
});

export const changeEmailAddressRequestSchema = z.strictObject({
  channelId,
  address: emailAddressSchema,
});

export const addWebhookRequestSchema = z.strictObject({
  id,
  url: z.string(),
  format: webhookFormatSchema,
  secret,
});

export const updateChannelRequestSchema = z.strictObject({
  channelId,
  enabled: z.boolean().optional(),
  url: z.string().optional(),
  format: webhookFormatSchema.optional(),
  secret,
});

export const sendTestRequestSchema = z.strictObject({ id, channelId });

export const listDeliveriesRequestSchema = z.strictObject({
  pageCursor: z.uuid().nullish(),
});
