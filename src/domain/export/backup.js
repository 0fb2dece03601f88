import {
  DEFAULT_PORT,
  editableFieldsSchema,
  formatHostPort,
  LIMITS,
  parseEndpointFields,
  settingsSchema,
} from '@certleaf/domain';
import { z } from 'zod';

import { FileError } from '../errors/FileError.js';

const FORMAT = 'certleaf-backup';
const SCHEMA_VERSION = 1;

// z.object drops unknown keys, so only these fields are written or restored.
const entrySchema = z.object({
  host: z.string(),
  port: z.union([z.number(), z.string()]).default(DEFAULT_PORT),
  connectHost: z.string().nullish(),
  ...editableFieldsSchema.shape,
});
const backupSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: z.iso
    .datetime({ offset: true })
    .transform(Date.parse)
    .catch(null),
  settings: z.object(settingsSchema.shape).partial(),
  certificates: z.array(z.unknown()),
});

function createEntry(certificate) {
  // A pause for lack of slots is not the user's choice.
  const paused = certificate.paused && certificate.pausedReason === null;
  return entrySchema.parse({ ...certificate, paused });
}

/** Returns the JSON text of a backup. */
export function serializeBackup({ certificates, settings }, nowMs) {
  const backup = {
    format: FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: new Date(nowMs).toISOString(),
    settings,
    certificates: certificates.map(createEntry),
  };
  // A picked file with a literal U+FFFD is rejected as invalid UTF-8.
  const json = JSON.stringify(backup, null, 2).replaceAll('\ufffd', '\\ufffd');
  return `${json}\n`;
}

export function isBackupText(text) {
  return text.includes(`"${FORMAT}"`) && text.includes('"schemaVersion"');
}

function parseJson(text) {
  try {
    // trim also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    const isDamaged = text.trim().startsWith('{') || isBackupText(text);
    throw new FileError(isDamaged ? 'damagedBackup' : 'notBackup');
  }
}

function parseEntry(value, index) {
  const { success, data } = entrySchema.safeParse(value);
  if (!success) {
    const input =
      (typeof value?.host === 'string' && value.host) || `Entry ${index + 1}`;
    return { input, error: 'damagedEntry' };
  }
  const endpoint = parseEndpointFields(data);
  return endpoint.error
    ? { input: data[endpoint.field] ?? formatHostPort(data), ...endpoint }
    : { ...data, ...endpoint };
}

/**
 * Returns {exportedAt, settings, entries}, where exportedAt may be null, settings
 * has only those with a value in the file, and an entry is an endpoint with its
 * editable fields, or {input, error, field?}. Throws a FileError if text is not a
 * usable backup.
 */
export function parseBackup(text) {
  const json = parseJson(text);
  if (json?.format !== FORMAT) {
    throw new FileError('notBackup');
  }
  if (
    Number.isFinite(json.schemaVersion) &&
    json.schemaVersion > SCHEMA_VERSION
  ) {
    throw new FileError('newerBackup');
  }
  const { success, data } = backupSchema.safeParse(json);
  if (!success) {
    throw new FileError('damagedBackup');
  }
  if (data.certificates.length > LIMITS.maxImportEntryCount) {
    throw new FileError('tooManyEntries');
  }
  return {
    exportedAt: data.exportedAt,
    settings: Object.fromEntries(
      Object.entries(data.settings).filter(([, value]) => value !== null),
    ),
    entries: data.certificates.map(parseEntry),
  };
}
