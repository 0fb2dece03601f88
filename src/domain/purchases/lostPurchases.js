import { formatCount } from '@certleaf/domain';

import { joinSentences } from '../format.js';
import { formatEntitlements } from './purchaseText.js';

const ID_PREFIX = 'lost-purchases-';

export function isLossNotification(notificationId) {
  return notificationId.startsWith(ID_PREFIX);
}

/**
 * Returns the notification about the slots or PRO that previousData.installation
 * had and installation lacks, or null if it lacks nothing.
 */
export function buildLossNotification(previousData, installation) {
  const { proOwned, slotTotal } = previousData.installation;
  const isProLost = proOwned && !installation.proOwned;
  const lostSlotCount = slotTotal - installation.slotTotal;
  if (!isProLost && lostSlotCount <= 0) {
    return null;
  }
  const excessCount = installation.certificateCount - installation.slotTotal;
  const sentences = [
    excessCount > 0 &&
      `${formatCount(excessCount, 'certificate is', 'certificates are')} paused.`,
    isProLost && 'Email and webhook alerts are off.',
    'A purchase was refunded, ended or taken over by other phones.',
  ];
  return {
    id: `${ID_PREFIX}${previousData.lastSyncedAt}`,
    title: `This phone lost ${formatEntitlements(isProLost, lostSlotCount)}`,
    body: joinSentences(sentences),
    isSilent: false,
    certificateId: null,
  };
}
