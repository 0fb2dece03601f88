import { CertificateGuard } from '../../components/certificates/CertificateGuard.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Screen } from '../../components/ui/Screen.js';
import { useSnapshotsQuery } from '../../hooks/data/useQueries.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { GuideCard } from './GuideCard.js';
import { getGuides } from './guides.js';
import { UpdateHistoryCard } from './UpdateHistoryCard.js';
import { WatchCard } from './WatchCard.js';

function Renewal({ certificateView }) {
  const { syncNow } = useSyncStatus();
  const query = useSnapshotsQuery(certificateView.id, {
    refreshKey: certificateView.lastCheckedAt,
  });
  return (
    <Screen onRefresh={syncNow}>
      <SyncBanner queries={[query]} />
      <WatchCard certificateView={certificateView} />
      {getGuides(certificateView).map(guide => (
        <GuideCard key={guide.code} guide={guide} />
      ))}
      <UpdateHistoryCard certificateView={certificateView} query={query} />
    </Screen>
  );
}

export function RenewalScreen({ route }) {
  return (
    <CertificateGuard certificateId={route.params.certificateId}>
      {certificateView => <Renewal certificateView={certificateView} />}
    </CertificateGuard>
  );
}
