import {
  formatEndpoint,
  getAlertType,
  ROUTINE_RENEWAL_HINT,
} from '@certleaf/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { EndpointText } from '../../components/certificates/EndpointText.js';
import { AppText } from '../../components/ui/AppText.js';
import { Badge } from '../../components/ui/Badge.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { formatTime, joinParts } from '../../domain/format.js';
import { RADIUS } from '../../theme.js';

function getAccessibilityLabel(event, isResolved, hint) {
  return [
    !event.read && 'Unread',
    formatEndpoint(event),
    event.label,
    event.summary,
    formatTime(event.createdAt),
    isResolved && 'Resolved',
    hint,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Has the same size for either isVisible, so that the row's text does not reflow. */
function UnreadMark({ isVisible }) {
  const { color } = useTheme().tones.link;
  return (
    <View style={[styles.mark, isVisible && { backgroundColor: color }]} />
  );
}

export const AlertRow = memo(function AlertRowContent({
  event,
  isResolved,
  onPress,
}) {
  const { icon, severity } = getAlertType(event);
  // The routine advice would repeat under every reminder in the list.
  const hint =
    isResolved || event.hint === ROUTINE_RENEWAL_HINT ? null : event.hint;
  return (
    <ListRow
      leading={
        <View style={styles.icon}>
          <IconTile name={icon} tone={isResolved ? 'neutral' : severity} />
        </View>
      }
      title={
        <EndpointText host={event.host} port={event.port} isDefaultPortHidden />
      }
      subtitle={
        <>
          <AppText variant="caption" tone={isResolved ? 'muted' : 'text'}>
            {event.summary}
          </AppText>
          {` · ${joinParts([formatTime(event.createdAt), event.label])}`}
        </>
      }
      badge={isResolved && <Badge label="Resolved" />}
      trailing={<UnreadMark isVisible={!event.read} />}
      accessibilityLabel={getAccessibilityLabel(event, isResolved, hint)}
      onPress={() => onPress(event)}
    >
      {hint ? (
        <AppText
          variant="caption"
          tone="muted"
          numberOfLines={5}
          style={styles.hint}
        >
          {hint}
        </AppText>
      ) : null}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-start' },
  hint: { marginTop: 4 },
  mark: {
    alignSelf: 'flex-start',
    width: 8,
    height: 8,
    marginTop: 15,
    borderRadius: RADIUS.pill,
  },
});
