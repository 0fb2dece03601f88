import { useNavigation } from '@react-navigation/native';

import { SlotCounter } from '../../components/purchases/SlotCounter.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { TabHeader } from '../../components/ui/TabHeader.js';
import { TextLink } from '../../components/ui/TextLink.js';
import { formatAttentionCount } from '../../domain/certificates/certificateText.js';
import { needsAttention } from '../../domain/certificates/issues.js';
import { formatTimeAgo } from '../../domain/format.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';

function getSubtitle(certificateViews, { isStale, lastSyncedAt }, nowMs) {
  if (certificateViews.length === 0) {
    return 'No account. No ads.';
  }
  const syncPrefix = isStale ? 'Last synced' : 'Synced';
  return lastSyncedAt === null
    ? 'Not synced yet'
    : `${syncPrefix} ${formatTimeAgo(lastSyncedAt, nowMs)}`;
}

export function ListHeader({ certificateViews, onShowAttention }) {
  const navigation = useNavigation();
  const syncStatus = useSyncStatus();
  const nowMs = useNowMs();
  const attentionCount = certificateViews.filter(needsAttention).length;

  if (!syncStatus.isLoaded) {
    return <TabHeader title="Certificates" subtitle="Loading…" />;
  }
  return (
    <TabHeader
      title="Certificates"
      subtitleLink={
        attentionCount > 0 && (
          <TextLink
            label={formatAttentionCount(attentionCount)}
            variant="caption"
            onPress={onShowAttention}
          />
        )
      }
      subtitle={getSubtitle(certificateViews, syncStatus, nowMs)}
    >
      <SlotCounter />
      {certificateViews.length > 0 && (
        <IconButton
          icon="tray-arrow-down"
          label="Import a list"
          disabled={!syncStatus.isOnline}
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </TabHeader>
  );
}
