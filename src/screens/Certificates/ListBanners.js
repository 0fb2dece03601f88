import { formatCount, isCheckOverdue } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { AlertsBlockedBanner } from '../../components/notifications/AlertsBlockedBanner.js';
import { RecoveryCodeOffer } from '../../components/recovery/RecoveryCodeOffer.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Banner } from '../../components/ui/Banner.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { WwwOfferBanner } from './WwwOfferBanner.js';

/** Everything that could keep an alert from reaching the user, then offers. */
export function ListBanners({ certificateViews }) {
  const navigation = useNavigation();
  const { lastSyncedAt } = useSyncStatus();
  // Compared with lastSyncedAt: in a stale cache, every nextCheckAt is before nowMs.
  const overdueCount = certificateViews.filter(certificateView =>
    isCheckOverdue(certificateView, lastSyncedAt),
  ).length;
  const overLimitCount = certificateViews.filter(
    ({ pausedReason }) => pausedReason === 'slotLimit',
  ).length;

  return (
    <>
      {certificateViews.length > 0 ? (
        <SyncBanner />
      ) : (
        <SyncBanner message="Connect to add a domain." />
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
          message="A slot pack was refunded, ended or taken over by other phones. Restore it, add slots or delete certificates, and checks resume."
          actionLabel="Open the Store"
          onAction={() => navigation.navigate('Store')}
        />
      )}
      {certificateViews.length > 0 && <AlertsBlockedBanner />}
      {certificateViews.length > 0 && <RecoveryCodeOffer />}
      <WwwOfferBanner />
    </>
  );
}
