import { formatCount } from '@certleaf/domain';
import { useState } from 'react';

import { CertificateGuard } from '../../components/certificates/CertificateGuard.js';
import { CheckBars } from '../../components/certificates/CheckBars.js';
import { PagingFooter } from '../../components/sync/PagingFooter.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { Screen } from '../../components/ui/Screen.js';
import { Timeline } from '../../components/ui/Timeline.js';
import { useEventPaging } from '../../hooks/data/useEventPaging.js';
import { useEvents } from '../../hooks/data/useEvents.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { getHistoryItems } from './historyItems.js';

const PAGE_SIZE = 40;

function HistoryCards({ certificateView }) {
  const { id, recentChecks } = certificateView;
  const { events } = useEvents(id);
  const paging = useEventPaging(id);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const items = getHistoryItems(certificateView, events, useNowMs());
  const checkCount = recentChecks.length;

  return (
    <>
      <Card
        title={
          checkCount === 1
            ? 'Last check'
            : `Last ${formatCount(checkCount, 'check')}`
        }
      >
        <CheckBars recentChecks={recentChecks} />
      </Card>
      <Card>
        <Timeline items={items.slice(0, visibleCount)} />
      </Card>
      {items.length > visibleCount ? (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : (
        paging.hasMore && (
          <PagingFooter label="Show older alerts" paging={paging} />
        )
      )}
    </>
  );
}

function History({ certificateView }) {
  const { syncNow } = useSyncStatus();
  return (
    <Screen onRefresh={syncNow}>
      <SyncBanner />
      {certificateView.recentChecks.length > 0 ? (
        <HistoryCards certificateView={certificateView} />
      ) : (
        <EmptyState
          icon="history"
          title="No checks yet"
          message="Checks, alerts and replacements will appear here."
        />
      )}
    </Screen>
  );
}

export function HistoryScreen({ route }) {
  return (
    <CertificateGuard certificateId={route.params.certificateId}>
      {certificateView => <History certificateView={certificateView} />}
    </CertificateGuard>
  );
}
