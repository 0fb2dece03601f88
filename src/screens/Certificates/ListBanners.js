import { formatCount, isCheckOverdue } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { NotificationsOffBanner } from '../../components/NotificationsOffBanner.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

/** Everything that could keep an alert from reaching the user. */
export function ListBanners({ certificates }) {
  const navigation = useNavigation();
  const { isOnline, isSyncing, error, lastSyncedAt, syncNow } = useSyncStatus();
  // Judged as of the last sync, so that a stale cache is not blamed on the cloud.
  const overdueCount = certificates.filter(certificate =>
    isCheckOverdue(certificate, lastSyncedAt),
  ).length;
  const overLimitCount = certificates.filter(
    ({ pausedReason }) => pausedReason === 'slotLimit',
  ).length;

  return (
    <>
      {certificates.length > 0 ? (
        <OfflineBanner />
      ) : (
        <OfflineBanner message="Connect to add a domain." />
      )}
      {isOnline && error && (
        <ErrorBanner
          title="Couldn’t sync"
          error={error}
          isRetrying={isSyncing}
          onRetry={syncNow}
        />
      )}
      {overdueCount > 0 && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title="Cloud checks are overdue"
          message={`${formatCount(overdueCount, 'certificate')} missed a scheduled check, so this list may be out of date. Open a certificate and tap Check now.`}
        />
      )}
      {overLimitCount > 0 && (
        <Banner
          tone="warning"
          icon="pause-circle-outline"
          title={`${formatCount(overLimitCount, 'certificate')} paused: not enough slots`}
          message="A slot pack was refunded or moved to another phone. Restore it, add slots or delete certificates, and checks resume."
          actionLabel="Open the Store"
          onAction={() => navigation.navigate('Store')}
        />
      )}
      {certificates.length > 0 && <NotificationsOffBanner />}
    </>
  );
}
