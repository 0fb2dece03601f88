import moment from 'moment';

import { sortByExpiry } from '../../domain/certificates/listQuery.js';
import { serializeBackup } from '../../domain/export/backup.js';
import { serializeStatusCsv } from '../../domain/export/csv.js';

function formatFileDate(nowMs) {
  return moment(nowMs).format('YYYY-MM-DD');
}

/** Shares the status of certificates as CSV, soonest expiry first. */
export function shareStatusCsv({ clock, files }, certificateViews) {
  return files.shareText({
    fileName: `certleaf-status-${formatFileDate(clock.getNowMs())}.csv`,
    mimeType: 'text/csv',
    text: serializeStatusCsv(sortByExpiry(certificateViews)),
  });
}

/** Shares the settings and certificates, queued edits included, as JSON. */
export function shareBackup({ clock, files, localStore }) {
  const nowMs = clock.getNowMs();
  return files.shareText({
    fileName: `certleaf-backup-${formatFileDate(nowMs)}.json`,
    mimeType: 'application/json',
    text: serializeBackup(localStore.getOptimisticData(), nowMs),
  });
}
