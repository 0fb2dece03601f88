import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { DISABLED_OPACITY, RADIUS } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';

// Below this screen width, five labels fit side by side only in a smaller font.
const COMPACT_WIDTH = 375;

function useIsCompact() {
  return useWindowDimensions().width < COMPACT_WIDTH;
}

/** A line of ActionTiles, which wraps when they do not fit. */
export function ActionBar({ children }) {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.bar, isCompact && styles.compactBar]}>{children}</View>
  );
}

export function ActionTile({
  label,
  icon,
  tone = 'link',
  isLocked = false,
  isLoading = false,
  disabled = false,
  style,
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
        style,
      ]}
      onPress={() => onPress()}
    >
      <>
        <View style={styles.icon}>
          {isLoading ? <Spinner /> : <Icon name={icon} size={22} tone={tone} />}
        </View>
        <AppText
          variant="badge"
          numberOfLines={1}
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
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  compactBar: { gap: 3 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 3,
    minWidth: 52,
    paddingHorizontal: 4,
    paddingVertical: 9,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  icon: { height: 24, justifyContent: 'center' },
  label: { fontSize: 11, fontWeight: '600' },
  compactLabel: { fontSize: 10, letterSpacing: -0.3 },
  lock: { position: 'absolute', top: 5, right: 5 },
  disabled: { opacity: DISABLED_OPACITY },
});
