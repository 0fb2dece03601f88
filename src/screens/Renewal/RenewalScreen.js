import { CertificateGuard } from '../../components/certificates/CertificateGuard.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Screen } from '../../components/ui/Screen.js';
import { isFaultStatus } from '../../domain/certificates/certificateText.js';
import { useHasMissedRenewal } from '../../hooks/data/useHasMissedRenewal.js';
import { useSnapshotsQuery } from '../../hooks/data/useQueries.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { GuideCard } from './GuideCard.js';
import { getGuides } from './guides.js';
import { UpdateHistoryCard } from './UpdateHistoryCard.js';
import { WatchCard } from './WatchCard.js';

/** The steps come first for a fault, and with isFixRequested for any problem. */
function Renewal({ certificateView, isFixRequested }) {
  const { syncNow } = useSyncStatus();
  const hasMissedRenewal = useHasMissedRenewal(certificateView.id);
  const query = useSnapshotsQuery(certificateView.id, {
    refreshKey: certificateView.lastCheckedAt,
  });
  const watchCard = <WatchCard key="watch" certificateView={certificateView} />;
  const guideCards = getGuides(certificateView, { hasMissedRenewal }).map(
    guide => <GuideCard key={guide.code} guide={guide} />,
  );
  return (
    <Screen onRefresh={syncNow}>
      <SyncBanner queries={[query]} />
      {isFixRequested || isFaultStatus(certificateView.status)
        ? [...guideCards, watchCard]
        : [watchCard, ...guideCards]}
      <UpdateHistoryCard certificateView={certificateView} query={query} />
    </Screen>
  );
}

export function RenewalScreen({ route }) {
  return (
    <CertificateGuard certificateId={route.params.certificateId}>
      {certificateView => (
        <Renewal
          certificateView={certificateView}
          isFixRequested={route.params.isFixRequested}
        />
      )}
    </CertificateGuard>
  );
}
