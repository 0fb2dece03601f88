import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { cursorSchema, idSchema } from './fields.js';

export const listEventsRequestSchema = z.strictObject({
  certificateId: idSchema.nullish(),
  syncCursor: cursorSchema,
  pageCursor: cursorSchema,
});

const eventIdsRequestSchema = z.strictObject({
  eventIds: z.array(idSchema).max(LIMITS.maxImportEntryCount),
});

export const markEventsNotifiedRequestSchema = eventIdsRequestSchema.extend({
  deviceId: idSchema,
});

export const markEventsReadRequestSchema = z.union([
  eventIdsRequestSchema,
  z.strictObject({
    createdAtOrBefore: z.int(),
    certificateId: idSchema.nullish(),
  }),
  z.strictObject({
    syncCursor: z.string().min(1).pipe(cursorSchema),
    certificateId: idSchema.nullish(),
  }),
]);
