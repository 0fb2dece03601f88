import { CertificateGuard } from '../../components/certificates/CertificateGuard.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Screen } from '../../components/ui/Screen.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { GuideCard } from './GuideCard.js';
import { getGuides } from './renewalView.js';
import { UpdateHistoryCard } from './UpdateHistoryCard.js';
import { WatchCard } from './WatchCard.js';

export function RenewalScreen({ route }) {
  const { syncNow } = useSyncStatus();
  return (
    <CertificateGuard certificateId={route.params.certificateId}>
      {certificateView => (
        <Screen onRefresh={syncNow}>
          <SyncBanner />
          <WatchCard certificateView={certificateView} />
          {getGuides(certificateView).map(guide => (
            <GuideCard key={guide.code} guide={guide} />
          ))}
          <UpdateHistoryCard certificateView={certificateView} />
        </Screen>
      )}
    </CertificateGuard>
  );
}
