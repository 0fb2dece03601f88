import { CertificateGuard } from '../../components/CertificateGuard.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { getGuides } from '../../domain/renewalView.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { GuideCard } from './GuideCard.js';
import { UpdateHistoryCard } from './UpdateHistoryCard.js';
import { WatchCard } from './WatchCard.js';

export function RenewalScreen({ route }) {
  const { syncNow } = useSyncStatus();
  return (
    <CertificateGuard certificateId={route.params.certificateId}>
      {certificate => (
        <Screen onRefresh={syncNow}>
          <OfflineBanner />
          <WatchCard certificate={certificate} />
          {getGuides(certificate).map(guide => (
            <GuideCard key={guide.code} guide={guide} />
          ))}
          <UpdateHistoryCard certificate={certificate} />
        </Screen>
      )}
    </CertificateGuard>
  );
}
