import { CertificateGuard } from '../../components/CertificateGuard.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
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

function CertificateDetails({ certificate }) {
  const nowMs = useNowMs();
  const { syncNow } = useSyncStatus();
  const { snapshot, ...snapshotQuery } = useSnapshot(certificate);
  const cardProps = { certificate, snapshot, nowMs };

  return (
    <Screen onRefresh={syncNow}>
      <DetailsHeader certificate={certificate} />
      <OfflineBanner />
      <StatusBanners {...cardProps} />
      <ValidityCard {...cardProps} />
      <DetailsActions certificate={certificate} />
      {snapshot ? (
        <ChainCard {...cardProps} />
      ) : (
        <QueryPlaceholder subject="the chain and fields" {...snapshotQuery} />
      )}
      <RecentChecksCard {...cardProps} />
      <AutoRenewSuggestion certificate={certificate} />
      {snapshot && <SansCard {...cardProps} />}
      {snapshot && <FieldsCard snapshot={snapshot} />}
      <ConnectionCard {...cardProps} />
    </Screen>
  );
}

export function DetailsScreen({ route }) {
  return (
    <CertificateGuard certificateId={route.params.certificateId}>
      {certificate => (
        <CertificateDetails key={certificate.id} certificate={certificate} />
      )}
    </CertificateGuard>
  );
}
