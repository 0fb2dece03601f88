import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { idSchema, newIdSchema } from '../requests/fields.js';
import { emailAddressSchema } from './emailAddress.js';
import { webhookFormatSchema } from './webhookFormats.js';

const channelId = idSchema;
const id = newIdSchema;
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
  pageCursor: z.string().max(512).nullish(),
});
