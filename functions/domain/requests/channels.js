import { z } from 'zod';

import { emailAddressSchema } from '../channels/emailAddress.js';
import { webhookFormatSchema } from '../channels/webhookFormats.js';
import { LIMITS } from '../limits.js';
import { cursorSchema, idSchema, newIdSchema } from './fields.js';

const secretSchema = z.string().trim().nullable().optional();

export const channelRequestSchema = z.strictObject({ channelId: idSchema });

export const addEmailRequestSchema = z.strictObject({
  id: newIdSchema,
  address: emailAddressSchema,
});

export const verifyEmailRequestSchema = z.strictObject({
  channelId: idSchema,
  code: z.string().length(LIMITS.verificationCodeLength).regex(/^\d+$/),
});

export const changeEmailAddressRequestSchema = z.strictObject({
  channelId: idSchema,
  address: emailAddressSchema,
});

export const addWebhookRequestSchema = z.strictObject({
  id: newIdSchema,
  url: z.string(),
  format: webhookFormatSchema,
  secret: secretSchema,
});

export const updateChannelRequestSchema = z.strictObject({
  channelId: idSchema,
  enabled: z.boolean().optional(),
  url: z.string().optional(),
  format: webhookFormatSchema.optional(),
  secret: secretSchema,
});

export const sendTestRequestSchema = z.strictObject({
  id: newIdSchema,
  channelId: idSchema,
});

export const listDeliveriesRequestSchema = z.strictObject({
  pageCursor: cursorSchema,
});
