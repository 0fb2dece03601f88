import moment from 'moment';

import { serializeBackup } from '../../domain/backup.js';
import { serializeStatusCsv } from '../../domain/csv.js';
import { sortByExpiry } from '../../domain/listQuery.js';

function formatFileDate(nowMs) {
  return moment(nowMs).format('YYYY-MM-DD');
}

/** Shares the status of certificates as CSV, soonest expiry first. */
export function shareStatusCsv({ clock, files }, certificates) {
  return files.shareText({
    fileName: `certleaf-status-${formatFileDate(clock.getNowMs())}.csv`,
    mimeType: 'text/csv',
    text: serializeStatusCsv(sortByExpiry(certificates)),
  });
}

/** Shares the settings and certificates, queued edits included, as JSON. */
export function shareBackup({ clock, files, localStore }) {
  const nowMs = clock.getNowMs();
  return files.shareText({
    fileName: `certleaf-backup-${formatFileDate(nowMs)}.json`,
    mimeType: 'application/json',
    text: serializeBackup(localStore.getState(), nowMs),
  });
}
