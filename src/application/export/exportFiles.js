import moment from 'moment';

import { sortByExpiry } from '../../domain/certificates/listOrder.js';
import { filterCertificates } from '../../domain/certificates/listQuery.js';
import { serializeBackup } from '../../domain/export/backup.js';
import { serializeStatusCsv } from '../../domain/export/csv.js';
import { formatFileName } from '../../domain/export/fileName.js';
import { joinParts } from '../../domain/format.js';

/** Shares the certificateViews with tag, or all, as CSV, soonest expiry first. */
export function shareStatusCsv({ clock, files }, certificateViews, tag) {
  const matches = filterCertificates(certificateViews, { tagFilter: tag });
  const subject = joinParts(['status', tag]);
  return files.shareText({
    fileName: formatFileName(subject, moment(clock.getNowMs()), 'csv'),
    mimeType: 'text/csv',
    text: serializeStatusCsv(sortByExpiry(matches)),
  });
}

/** Shares the settings and certificates, queued edits included, as JSON. */
export function shareBackup({ clock, files, localStore }) {
  const nowMs = clock.getNowMs();
  return files.shareText({
    fileName: formatFileName('backup', moment(nowMs), 'json'),
    mimeType: 'application/json',
    text: serializeBackup(localStore.getOptimisticData(), nowMs),
  });
}
