import { parseBackup } from '../../domain/export/backup.js';
import { flushEdits } from '../sync/syncData.js';
import { importRows } from './importRows.js';

/** Restores the backup in text, and resolves to the rows of importRows. */
export async function restoreBackup(services, text) {
  const { settings, entries } = parseBackup(text);
  await flushEdits(services);
  // The first checks raise reminders, so they need the restored settings.
  await services.api.callFunction('updateSettings', settings);
  return importRows(
    services,
    entries.map(entry => ({
      ...entry,
      outcome: entry.error ? 'invalid' : 'new',
    })),
  );
}
