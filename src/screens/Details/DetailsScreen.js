import { Fragment } from 'react';

import { CertificateGuard } from '../../components/certificates/CertificateGuard.js';
import { ChainCard } from '../../components/snapshots/ChainCard.js';
import { ConnectionCard } from '../../components/snapshots/ConnectionCard.js';
import { FieldsCard } from '../../components/snapshots/FieldsCard.js';
import { SansCard } from '../../components/snapshots/SansCard.js';
import { QueryPlaceholder } from '../../components/sync/QueryPlaceholder.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Screen } from '../../components/ui/Screen.js';
import { isFaultStatus } from '../../domain/certificates/certificateText.js';
import { getChainTitle } from '../../domain/certificates/detailsView.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSnapshot } from '../../hooks/data/useSnapshot.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { ChecklistCard } from './ChecklistCard.js';
import { DetailsActions } from './DetailsActions.js';
import { DetailsHeader } from './DetailsHeader.js';
import { RecentChecksCard } from './RecentChecksCard.js';
import { ServersCard } from './ServersCard.js';
import { StatusBanners } from './StatusBanners.js';
import { ValidityCard } from './ValidityCard.js';

function CertificateDetails({ certificateView }) {
  const nowMs = useNowMs();
  const { syncNow } = useSyncStatus();
  const { snapshot, ...snapshotQuery } = useSnapshot(certificateView);
  const cardProps = { certificateView, snapshot, nowMs };
  const hasFault = isFaultStatus(certificateView.status);

  const chainCards = (
    <Fragment key="chain">
      <ServersCard {...cardProps} />
      {snapshot ? (
        <ChainCard title={getChainTitle(certificateView)} {...cardProps} />
      ) : (
        <QueryPlaceholder subject="the chain and fields" {...snapshotQuery} />
      )}
    </Fragment>
  );
  const coverageCards = (
    <Fragment key="coverage">
      <ChecklistCard {...cardProps} />
      {snapshot && <SansCard {...cardProps} />}
    </Fragment>
  );

  return (
    <Screen onRefresh={syncNow}>
      <DetailsHeader certificateView={certificateView} />
      <SyncBanner queries={snapshot ? [snapshotQuery] : []} />
      <StatusBanners {...cardProps} />
      <ValidityCard {...cardProps} />
      <DetailsActions certificateView={certificateView} />
      {hasFault ? [chainCards, coverageCards] : [coverageCards, chainCards]}
      <RecentChecksCard {...cardProps} />
      {snapshot && <FieldsCard {...cardProps} />}
      {snapshot && <ConnectionCard {...cardProps} />}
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
