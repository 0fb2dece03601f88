import {
  formatCount,
  formatShortEndpoint,
  getCertificateState,
  getLeafKey,
  getSharedLeafName,
  isAutoRenewEnabled,
} from '@certleaf/domain';

import { RISK_APPEARANCES } from '../certificates/certificateText.js';
import { formatShortDate } from '../format.js';
import { memoizeByObject } from '../memoize.js';
import { getNextChangeTime } from './statusTimeline.js';

export const CERTIFICATE_LIST_URL = 'certleaf://certificates';

/** The widgets truncate a name in its middle, so the port comes last. */
function formatRowName({ host, port, connectHost }) {
  return connectHost
    ? `${host} via ${formatShortEndpoint({ host: connectHost, port })}`
    : formatShortEndpoint({ host, port });
}

/** Returns the expiry date as it is shown during year. */
const formatExpiryDate = memoizeByObject(({ expiresAt }, year) =>
  formatShortDate(expiresAt, new Date(year, 0).getTime()),
);

/** Returns the row of certificate just before changeAt, during year. */
const describeExpiry = memoizeByObject(
  (certificate, settings, changeAt, year) => {
    const { daysLeft, risk } = getCertificateState(
      certificate,
      settings,
      changeAt - 1,
    );
    return {
      name: formatRowName(certificate),
      dateText: formatExpiryDate(certificate, year),
      daysLeftText: daysLeft === 0 ? '< 1 day' : formatCount(daysLeft, 'day'),
      tone: RISK_APPEARANCES[risk].tone,
      url: `${CERTIFICATE_LIST_URL}/${certificate.id}`,
    };
  },
);

// Without automatic renewal, the risk of an expiry rises earliest.
export const findMostUrgentCertificate = memoizeByObject(
  (certificates, settings) =>
    certificates.find(record => !isAutoRenewEnabled(record, settings)) ??
    certificates[0],
);

const describeSharedLeaf = memoizeByObject((certificates, renewalCounts) => {
  const hostCount = certificates.length;
  const totalCount = hostCount + (renewalCounts[certificates[0].sha256] ?? 0);
  return {
    name: getSharedLeafName(certificates),
    // "3 of 40 hosts left" would leave no room for name.
    hostCountText:
      hostCount < totalCount
        ? `${hostCount} of ${totalCount} left`
        : `${hostCount} hosts`,
    url: `${CERTIFICATE_LIST_URL}?leafFilter=${getLeafKey(certificates[0])}`,
  };
});

/** Returns the row of the certificates that share a leaf; a tap lists them. */
export function describeLeaf(
  certificates,
  { settings, renewalCounts },
  timeMs,
) {
  const certificate = findMostUrgentCertificate(certificates, settings);
  return {
    ...describeExpiry(
      certificate,
      settings,
      getNextChangeTime(certificate, settings, timeMs),
      new Date(timeMs).getFullYear(),
    ),
    ...(certificates.length > 1 &&
      describeSharedLeaf(certificates, renewalCounts)),
  };
}
