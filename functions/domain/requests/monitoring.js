import { z } from 'zod';

import { DEFAULT_PORT } from '../input/index.js';
import { LIMITS } from '../limits.js';
import {
  cursorSchema,
  editableFieldsSchema,
  idSchema,
  newIdSchema,
  settingsSchema,
  tagSchema,
  tagsSchema,
} from './fields.js';

const idListSchema = z.array(idSchema).max(LIMITS.maxImportEntryCount);

export const emptyRequestSchema = z.strictObject({});

export const certificateRequestSchema = z.strictObject({
  certificateId: idSchema,
});

/** parseEndpointFields validates these, because its errors name the cause. */
const ENDPOINT_FIELDS = {
  host: z.string().max(2048),
  port: z.number().default(DEFAULT_PORT),
  connectHost: z.string().max(2048).nullish(),
};

export const addCertificateRequestSchema = editableFieldsSchema.extend({
  id: newIdSchema,
  ...ENDPOINT_FIELDS,
});

export const updateEndpointRequestSchema =
  certificateRequestSchema.extend(ENDPOINT_FIELDS);

export const updateSettingsRequestSchema = settingsSchema.partial();

export const importBatchRequestSchema = z.strictObject({
  entries: z.array(addCertificateRequestSchema).max(LIMITS.maxImportEntryCount),
  settings: updateSettingsRequestSchema.optional(),
});

/** Unlike tags, addedTags and removedTags keep a certificate's other tags. */
const changesSchema = editableFieldsSchema.extend({
  addedTags: tagsSchema.optional(),
  removedTags: z.array(tagSchema).max(LIMITS.maxImportEntryCount).optional(),
});

export const updateCertificateRequestSchema = changesSchema.extend({
  certificateId: idSchema,
});

export const updateCertificatesRequestSchema = changesSchema.extend({
  certificateIds: idListSchema,
});

export const deleteCertificatesRequestSchema = z.strictObject({
  certificateIds: idListSchema,
});

export const listCertificatesRequestSchema = z.strictObject({
  syncCursor: cursorSchema,
});

export const registerPushTokenRequestSchema = z.strictObject({
  pushToken: z.string().min(1).max(4096).nullable(),
});
