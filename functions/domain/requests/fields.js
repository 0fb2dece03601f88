import { z } from 'zod';

import { ACCEPTABLE_FINDINGS, sortFindings } from '../diagnosis/index.js';
import { deduplicateTags, normalizeTag } from '../input/index.js';
import { LIMITS } from '../limits.js';

/** The id of a stored record. It is one Firestore path segment, so no slash. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** A client-generated id, which makes a repeated create request harmless. */
export const newIdSchema = z.uuid().optional();

export const cursorSchema = z.base64url().max(512).nullish();

/** Half of a surrogate pair, left by a truncated emoji, is not valid UTF-8. */
function replaceLoneSurrogates(text) {
  return text.replace(/[\ud800-\udfff]/gu, '\ufffd');
}

export const labelSchema = z
  .string()
  .overwrite(replaceLoneSurrogates)
  .trim()
  .max(
    LIMITS.maxLabelLength,
    `Use at most ${LIMITS.maxLabelLength} characters.`,
  );

export const tagSchema = z
  .string()
  .overwrite(replaceLoneSurrogates)
  .overwrite(normalizeTag)
  .min(1, 'Enter a name for the tag.')
  .max(LIMITS.maxTagLength, `Use at most ${LIMITS.maxTagLength} characters.`);

export const tagsSchema = z
  .array(tagSchema)
  .overwrite(deduplicateTags)
  .max(LIMITS.maxTagCount, `Choose at most ${LIMITS.maxTagCount} tags.`);

const REMINDER_DAY_MESSAGE = `Enter a whole number from 1 to ${LIMITS.maxReminderDay}.`;

export const reminderDaysSchema = z
  .array(
    z
      .int(REMINDER_DAY_MESSAGE)
      .min(1, REMINDER_DAY_MESSAGE)
      .max(LIMITS.maxReminderDay, REMINDER_DAY_MESSAGE),
  )
  .max(
    LIMITS.maxReminderDayCount,
    `Choose at most ${LIMITS.maxReminderDayCount} reminder days.`,
  );

export const settingsSchema = z.strictObject({
  reminderDays: reminderDaysSchema,
  expiryDayAlert: z.boolean(),
  failAlertAfter: z.int().min(1).max(LIMITS.maxFailAlertAfter),
  autoRenewEnabled: z.boolean().nullable(),
  checkIntervalHours: z.literal([24, 6]),
});

/** null clears the label, or returns an override to the global setting. */
export const editableFieldsSchema = z
  .strictObject({
    label: labelSchema.nullable(),
    tags: tagsSchema,
    paused: z.boolean(),
    reminderDays: reminderDaysSchema.nullable(),
    expiryDayAlert: z.boolean().nullable(),
    autoRenewEnabled: z.boolean(),
    acceptedFindings: z
      .array(z.enum(ACCEPTABLE_FINDINGS))
      .overwrite(sortFindings),
  })
  .partial();
