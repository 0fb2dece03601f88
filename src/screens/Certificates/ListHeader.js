import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/IconButton.js';
import { SlotCounter } from '../../components/SlotCounter.js';
import { TabHeader } from '../../components/TabHeader.js';
import { TextLink } from '../../components/TextLink.js';
import { formatAttentionCount } from '../../domain/certificateText.js';
import { formatTimeAgo } from '../../domain/format.js';
import { needsAttention } from '../../domain/listQuery.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

function getSubtitle(certificates, { isOnline, error, lastSyncedAt }, nowMs) {
  if (certificates.length === 0) {
    return 'No account. No ads.';
  }
  const syncPrefix = isOnline && !error ? 'Synced' : 'Last synced';
  return lastSyncedAt === null
    ? 'Not synced yet'
    : `${syncPrefix} ${formatTimeAgo(lastSyncedAt, nowMs)}`;
}

export function ListHeader({ certificates, onShowAttention }) {
  const navigation = useNavigation();
  const syncStatus = useSyncStatus();
  const nowMs = useNowMs();
  const attentionCount = certificates.filter(needsAttention).length;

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
      subtitle={getSubtitle(certificates, syncStatus, nowMs)}
    >
      <SlotCounter />
      {certificates.length > 0 && (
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
