import { LIMITS } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { ChannelRow } from '../../components/channels/ChannelRow.js';
import { ListCard } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';

const SECTION_BY_KIND = {
  email: {
    title: 'Email',
    routeName: 'EmailChannel',
    addLabel: 'Add email',
    emptyText: 'Get alerts in your inbox, or your team’s',
    maxCount: LIMITS.maxEmailCount,
  },
  webhook: {
    title: 'Webhooks',
    routeName: 'WebhookChannel',
    addLabel: 'Add webhook',
    emptyText: 'Slack, Discord, WeCom, Feishu, DingTalk or your own system',
    maxCount: LIMITS.maxWebhookCount,
  },
};

export function ChannelSection({ kind, channels }) {
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  const { title, routeName, addLabel, emptyText, maxCount } =
    SECTION_BY_KIND[kind];
  const sectionChannels = channels.filter(channel => channel.kind === kind);
  const isFull = sectionChannels.length >= maxCount;

  return (
    <ListCard title={title}>
      {sectionChannels.map(channel => (
        <ChannelRow
          key={channel.id}
          channel={channel}
          onPress={() =>
            navigation.navigate(routeName, { channelId: channel.id })
          }
        />
      ))}
      {isFull ? (
        <ListRow
          icon="information-outline"
          title={`${maxCount} is the limit`}
          subtitle="Remove one to add another."
        />
      ) : (
        <ListRow
          icon="plus"
          title={addLabel}
          titleTone="link"
          subtitle={sectionChannels.length === 0 && emptyText}
          accessibilityLabel={addLabel}
          disabled={!isOnline}
          onPress={() => navigation.navigate(routeName)}
        />
      )}
    </ListCard>
  );
}
