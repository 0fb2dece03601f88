import {
  buildCertificate,
  buildEvent,
  buildInstallation,
  NOW_MS,
} from './records.js';

export const RECOVERY_CODE = '7KQ2-M9XD-4HTB-W6RC-P3VN-8FJ5-ZA1E-Y0GS';

/** Gives the fake backend another phone's certificate and unread alert at NOW_MS. */
export function receiveTransfer({ records }) {
  const certificate = buildCertificate();
  records.installation = buildInstallation({
    createdAt: NOW_MS,
    transferredAt: NOW_MS,
  });
  records.certificates = [certificate];
  records.events = [buildEvent(certificate, { createdAt: NOW_MS - 1 })];
  return { installation: records.installation };
}
