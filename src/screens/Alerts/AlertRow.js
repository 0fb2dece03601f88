import {
  formatEndpoint,
  formatItemHostCount,
  getAlertType,
} from '@certleaf/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { EndpointText } from '../../components/certificates/EndpointText.js';
import { AppText } from '../../components/ui/AppText.js';
import { Badge } from '../../components/ui/Badge.js';
import { Icon } from '../../components/ui/Icon.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { formatTime, joinParts } from '../../domain/format.js';
import { hasUnreadEvent } from '../../domain/sync/unreadCount.js';
import { RADIUS } from '../../theme.js';
import { getItemResolutionLabel } from './resolutionLabels.js';
import { localizeTimes } from '../../domain/localTimes.js';
import { WrappableText } from '../../components/ui/WrappableText.js';

const NO_BREAK_SPACE = '\u00a0';

/** Has the same size for either isVisible, so that the row's text does not reflow. */
function UnreadMark({ isVisible }) {
  const { color } = useTheme().tones.link;
  return (
    <View style={[styles.mark, isVisible && { backgroundColor: color }]} />
  );
}

export const AlertRow = memo(function AlertRowContent({
  item,
  isExpanded,
  onPress,
}) {
  const { event, events, isMerged, name } = item;
  const { icon, severity } = getAlertType(event);
  const isUnread = hasUnreadEvent(events);
  const resolutionLabel = getItemResolutionLabel(item);
  const summary = localizeTimes(event.summary, event.createdAt);
  const time = formatTime(events[0].createdAt);
  const hostCount = formatItemHostCount(item);
  const detail = isMerged
    ? hostCount.replaceAll(' ', NO_BREAK_SPACE)
    : joinParts([time, event.label]);
  const hint = item.hint && localizeTimes(item.hint, event.createdAt);
  const labelParts = isMerged
    ? [name, summary, hostCount]
    : [formatEndpoint(event), event.label, summary];

  return (
    <ListRow
      leading={
        <View style={styles.icon}>
          <IconTile name={icon} tone={resolutionLabel ? 'neutral' : severity} />
        </View>
      }
      title={
        isMerged ? (
          <EndpointText endpoint={{ host: name }} isDefaultPortHidden />
        ) : (
          <EndpointText endpoint={event} isDefaultPortHidden />
        )
      }
      subtitle={
        <>
          <AppText variant="caption" tone={resolutionLabel ? 'muted' : 'text'}>
            {summary}
          </AppText>
          {` · ${detail}`}
        </>
      }
      badge={resolutionLabel && <Badge label={resolutionLabel} />}
      trailing={
        <>
          {isMerged && (
            <View style={styles.chevron}>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
            </View>
          )}
          <UnreadMark isVisible={isUnread} />
        </>
      }
      accessibilityLabel={[
        isUnread && 'Unread',
        ...labelParts,
        time,
        resolutionLabel,
        hint,
      ]
        .filter(Boolean)
        .join(', ')}
      aria-expanded={isMerged ? isExpanded : undefined}
      onPress={() => onPress(item, isExpanded)}
    >
      {hint ? (
        <AppText variant="caption" tone="muted" style={styles.hint}>
          <WrappableText>{hint}</WrappableText>
        </AppText>
      ) : null}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-start' },
  chevron: { alignSelf: 'flex-start', marginTop: 8, marginHorizontal: -4 },
  hint: { marginTop: 4 },
  mark: {
    alignSelf: 'flex-start',
    width: 8,
    height: 8,
    marginTop: 15,
    borderRadius: RADIUS.pill,
  },
});
