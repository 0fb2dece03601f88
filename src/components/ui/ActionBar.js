import chunk from 'lodash/chunk.js';
import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { DISABLED_OPACITY, RADIUS } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';

// Below this screen width, five labels fit side by side only in a smaller font.
const COMPACT_WIDTH = 375;
// The screen width that each tile on a line needs, at a fontScale of 1.
const MIN_TILE_WIDTH = 60;
const MAX_LINE_LENGTH = 'Check now'.length;

function useIsCompact() {
  return useWindowDimensions().width < COMPACT_WIDTH;
}

/** ActionTiles of equal width, on two lines when one does not hold them. */
export function ActionBar({ children }) {
  const { width, fontScale } = useWindowDimensions();
  const tiles = Children.toArray(children);
  const lineCount = width / fontScale < tiles.length * MIN_TILE_WIDTH ? 2 : 1;
  const columnCount = Math.ceil(tiles.length / lineCount);
  const halfGap = useIsCompact() ? 1.5 : 3;
  const cellStyle = {
    width: `${100 / columnCount}%`,
    padding: halfGap,
  };
  return (
    <View style={{ margin: -halfGap }}>
      {chunk(tiles, columnCount).map(lineTiles => (
        <View key={lineTiles[0].key} style={styles.line}>
          {lineTiles.map(tile => (
            <View key={tile.key} style={cellStyle}>
              {tile}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function ActionTile({
  label,
  icon,
  tone = 'link',
  isLocked = false,
  isLoading = false,
  disabled = false,
  onPress,
}) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={isLocked ? `${label}, needs PRO` : label}
      disabled={disabled || isLoading}
      style={[
        styles.tile,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        disabled && styles.disabled,
      ]}
      onPress={() => onPress()}
    >
      <>
        <View style={styles.icon}>
          {isLoading ? <Spinner /> : <Icon name={icon} size={22} tone={tone} />}
        </View>
        <AppText
          variant="badge"
          numberOfLines={label.length > MAX_LINE_LENGTH ? 2 : 1}
          adjustsFontSizeToFit
          style={[styles.label, isCompact && styles.compactLabel]}
        >
          {label}
        </AppText>
        {isLocked && (
          <View style={styles.lock}>
            <Icon name="lock" size={12} tone="pro" />
          </View>
        )}
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 9,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  icon: { height: 24, justifyContent: 'center' },
  label: { fontSize: 11, fontWeight: '600', textAlign: 'center' },
  compactLabel: { fontSize: 10, letterSpacing: -0.3 },
  lock: { position: 'absolute', top: 5, right: 5 },
  disabled: { opacity: DISABLED_OPACITY },
});
