import { z } from 'zod';

import { emailAddressSchema } from '../channels/emailAddress.js';
import { webhookFormatSchema } from '../channels/webhookFormats.js';
import { LIMITS } from '../limits.js';
import {
  cursorSchema,
  idSchema,
  labelSchema,
  newIdSchema,
  tagsSchema,
} from './fields.js';

const secretSchema = z.string().trim().nullable().optional();

/** An empty name becomes null, which clears it. */
export const channelNameSchema = labelSchema
  .nullable()
  .overwrite(name => name || null);

const COMMON_FIELDS = {
  name: channelNameSchema.optional(),
  tags: tagsSchema.optional(),
};

const WEBHOOK_CHANGE_FIELDS = {
  url: z.string().optional(),
  format: webhookFormatSchema.optional(),
  secret: secretSchema,
};

export const channelRequestSchema = z.strictObject({ channelId: idSchema });

export const addEmailRequestSchema = z.strictObject({
  id: newIdSchema,
  address: emailAddressSchema,
  ...COMMON_FIELDS,
});

export const verifyEmailRequestSchema = z.strictObject({
  channelId: idSchema,
  code: z.string().length(LIMITS.verificationCodeLength).regex(/^\d+$/),
});

export const changeEmailAddressRequestSchema = z.strictObject({
  channelId: idSchema,
  address: emailAddressSchema,
  ...COMMON_FIELDS,
});

export const addWebhookRequestSchema = z.strictObject({
  id: newIdSchema,
  url: z.string(),
  format: webhookFormatSchema,
  secret: secretSchema,
  ...COMMON_FIELDS,
});

export const updateChannelRequestSchema = z.strictObject({
  channelId: idSchema,
  enabled: z.boolean().optional(),
  ...COMMON_FIELDS,
  ...WEBHOOK_CHANGE_FIELDS,
});

export const sendTestRequestSchema = z.strictObject({
  id: newIdSchema,
  channelId: idSchema,
  ...WEBHOOK_CHANGE_FIELDS,
});

export const listDeliveriesRequestSchema = z.strictObject({
  pageCursor: cursorSchema,
});
