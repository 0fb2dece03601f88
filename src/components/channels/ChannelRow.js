import {
  describeChannel,
  isChannelFailing,
} from '../../domain/channels/channelText.js';
import { Badge } from '../ui/Badge.js';
import { IconTile } from '../ui/IconTile.js';
import { ListRow } from '../ui/ListRow.js';
import { ChannelAction } from './ChannelAction.js';
import { WrappableText } from '../ui/WrappableText.js';

/**
 * With onPress, a failing channel leads to the cause in place of its action.
 * form is that of ChannelAction.
 */
export function ChannelRow({ channel, form, onPress }) {
  const { title, subtitle, icon, tone } = describeChannel(channel);
  const hasBadge = Boolean(onPress) && isChannelFailing(channel);
  const hasAction = channel.enabled && !hasBadge;

  return (
    <ListRow
      leading={<IconTile name={icon} tone={tone} />}
      title={<WrappableText>{title}</WrappableText>}
      subtitle={subtitle}
      badge={hasBadge && <Badge label="Failing" tone="danger" />}
      action={hasAction && <ChannelAction channel={channel} form={form} />}
      hasChevron={Boolean(onPress) && !hasAction}
      accessibilityLabel={`${title}, ${subtitle}${hasBadge ? ', Failing' : ''}`}
      onPress={onPress}
    />
  );
}
