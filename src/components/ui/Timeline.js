import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { SPACING } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { WrappableText } from './WrappableText.js';

function Connector({ isVisible, style }) {
  const backgroundColor = useTheme().colors.outlineVariant;
  return (
    <View style={[styles.connector, isVisible && { backgroundColor }, style]} />
  );
}

function TimelineItem({ item, isConnectedAbove, isConnectedBelow }) {
  const { icon, tone, title, caption, onPress } = item;
  const { captionTone = tone === 'danger' ? tone : 'muted' } = item;
  const content = (
    <View style={styles.item}>
      <View style={styles.marker}>
        <Connector isVisible={isConnectedAbove} />
        <IconTile name={icon} tone={tone} />
        <Connector isVisible={isConnectedBelow} style={styles.lowerConnector} />
      </View>
      <View style={styles.body}>
        <AppText variant="row" numberOfLines={6}>
          <WrappableText>{title}</WrappableText>
        </AppText>
        <AppText variant="caption" tone={captionTone}>
          <WrappableText>{caption}</WrappableText>
        </AppText>
      </View>
      {onPress && <Icon name="chevron-right" />}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={`${title}, ${caption}`}
      onPress={onPress}
    >
      {content}
    </TouchableRipple>
  );
}

/** Items for the inside of a Card: [{ icon, tone, title, caption, captionTone?, onPress? }]. */
export function Timeline({ items, isConnected = true }) {
  return (
    <View style={styles.timeline}>
      {items.map((item, index) => (
        <TimelineItem
          key={index}
          item={item}
          isConnectedAbove={isConnected && index > 0}
          isConnectedBelow={isConnected && index < items.length - 1}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { marginHorizontal: -SPACING.screen, marginVertical: -6 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
  },
  marker: { alignSelf: 'stretch', alignItems: 'center' },
  connector: { width: 2, minHeight: 7 },
  lowerConnector: { flexGrow: 1 },
  body: { flex: 1, paddingVertical: 7 },
});
