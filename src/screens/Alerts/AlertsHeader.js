import { TabHeader } from '../../components/ui/TabHeader.js';
import { TextLink } from '../../components/ui/TextLink.js';
import { formatTimeAgo, joinParts } from '../../domain/format.js';
import { useEvents } from '../../hooks/data/useEvents.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';

/** The subtitle always counts all alerts, as the tab's badge does. */
export function AlertsHeader({
  certificateId,
  shownUnreadCount,
  onClearFilter,
}) {
  const allAlerts = useEvents();
  const { markAllRead } = useEvents(certificateId);
  const { isStale, lastSyncedAt } = useSyncStatus();
  const nowMs = useNowMs();
  const { events, unreadCount } = allAlerts;
  const hiddenCount = unreadCount - shownUnreadCount;

  const subtitle = joinParts([
    unreadCount > 0 && `${unreadCount} unread`,
    unreadCount === 0 && events.length > 0 && !isStale && 'All read',
    isStale &&
      lastSyncedAt !== null &&
      `Last synced ${formatTimeAgo(lastSyncedAt, nowMs)}`,
  ]);

  return (
    <TabHeader
      title="Alerts"
      subtitle={subtitle}
      subtitleLink={
        hiddenCount > 0 && (
          <TextLink
            label={`Show ${hiddenCount} hidden by the filter`}
            variant="caption"
            onPress={onClearFilter}
          />
        )
      }
    >
      {shownUnreadCount > 0 && (
        <TextLink label="Mark all read" onPress={markAllRead} />
      )}
    </TabHeader>
  );
}
