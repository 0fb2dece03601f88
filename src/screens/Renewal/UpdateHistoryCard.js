import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Timeline } from '../../components/Timeline.js';
import { getUpdateRecords } from '../../domain/updateHistory.js';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';

export function UpdateHistoryCard({ certificate }) {
  const { data, ...query } = useCachedQuery(
    'listSnapshots',
    { certificateId: certificate.id },
    { refreshKey: certificate.currentSnapshotId },
  );
  if (!data) {
    return <QueryPlaceholder subject="the update history" {...query} />;
  }
  const records = getUpdateRecords(data.snapshots, certificate.renewalWatch);

  return (
    <Card title="Update history">
      {records.length > 0 ? (
        <Timeline items={records} />
      ) : (
        <AppText tone="muted">
          Each certificate that this host serves will be listed here.
        </AppText>
      )}
    </Card>
  );
}
