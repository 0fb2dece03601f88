import { QueryPlaceholder } from '../../components/sync/QueryPlaceholder.js';
import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { Timeline } from '../../components/ui/Timeline.js';
import { getUpdateRecords } from './updateHistory.js';

export function UpdateHistoryCard({ certificateView, query }) {
  const { data } = query;
  if (!data) {
    return <QueryPlaceholder subject="the update history" {...query} />;
  }
  const { endpointChangedAt, renewalLog } = certificateView;
  // A cached response can still have the snapshots of the previous endpoint.
  const snapshots = data.snapshots.filter(
    ({ firstSeenAt }) => firstSeenAt >= (endpointChangedAt ?? 0),
  );
  const records = getUpdateRecords(snapshots, renewalLog);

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
