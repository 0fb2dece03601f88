import { CertificateGuard } from '../../components/certificates/CertificateGuard.js';
import { QueryPlaceholder } from '../../components/sync/QueryPlaceholder.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Screen } from '../../components/ui/Screen.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSnapshot } from '../../hooks/data/useSnapshot.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { AutoRenewSuggestion } from './AutoRenewSuggestion.js';
import { ChainCard } from './ChainCard.js';
import { ConnectionCard } from './ConnectionCard.js';
import { DetailsActions } from './DetailsActions.js';
import { DetailsHeader } from './DetailsHeader.js';
import { FieldsCard } from './FieldsCard.js';
import { RecentChecksCard } from './RecentChecksCard.js';
import { SansCard } from './SansCard.js';
import { StatusBanners } from './StatusBanners.js';
import { ValidityCard } from './ValidityCard.js';

function CertificateDetails({ certificateView }) {
  const nowMs = useNowMs();
  const { syncNow } = useSyncStatus();
  const { snapshot, ...snapshotQuery } = useSnapshot(certificateView);
  const cardProps = { certificateView, snapshot, nowMs };

  return (
    <Screen onRefresh={syncNow}>
      <DetailsHeader certificateView={certificateView} />
      <SyncBanner />
      <StatusBanners {...cardProps} />
      <ValidityCard {...cardProps} />
      <DetailsActions certificateView={certificateView} />
      {snapshot ? (
        <ChainCard {...cardProps} />
      ) : (
        <QueryPlaceholder subject="the chain and fields" {...snapshotQuery} />
      )}
      <RecentChecksCard {...cardProps} />
      <AutoRenewSuggestion certificateView={certificateView} />
      {snapshot && <SansCard {...cardProps} />}
      {snapshot && <FieldsCard snapshot={snapshot} />}
      <ConnectionCard {...cardProps} />
    </Screen>
  );
}

export function DetailsScreen({ route }) {
  return (
    <CertificateGuard certificateId={route.params.certificateId}>
      {certificateView => (
        <CertificateDetails
          key={certificateView.id}
          certificateView={certificateView}
        />
      )}
    </CertificateGuard>
  );
}
