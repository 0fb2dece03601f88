import { formatCount } from '@certleaf/domain';

import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { Banner } from '../ui/Banner.js';

/** Renders only while offline. message says what that means on this screen. */
export function SyncBanner({ message = 'Cloud checks keep running.' }) {
  const { isOnline, queuedEditCount } = useSyncStatus();
  if (isOnline) {
    return null;
  }
  const queueMessage = `${formatCount(queuedEditCount, 'change')} will sync when you’re back.`;
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      title="You’re offline"
      message={queuedEditCount > 0 ? `${message} ${queueMessage}` : message}
    />
  );
}
