import { describeChannel } from '../../domain/channels/channelText.js';
import { IconTile } from '../ui/IconTile.js';
import { ListRow } from '../ui/ListRow.js';
import { ChannelAction } from './ChannelAction.js';

export function ChannelRow({ channel, onPress }) {
  const { title, subtitle, icon, tone } = describeChannel(channel);

  return (
    <ListRow
      leading={<IconTile name={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      action={channel.enabled && <ChannelAction channel={channel} />}
      hasChevron={Boolean(onPress) && !channel.enabled}
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={onPress}
    />
  );
}
