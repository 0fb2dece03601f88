import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { DISABLED_OPACITY, RADIUS, TOUCH_TARGET_SIZE } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

const CONTENT_GAP = 4;

/**
 * A 34-point pill inside a full-height touch target. A null label leaves the
 * icon. suffix follows label, and stays whole when label is truncated.
 */
export function Chip({
  label,
  suffix,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isSelected = false,
  disabled = false,
  ...pressableProps
}) {
  const { colors, tones } = useTheme();
  const tone = isSelected ? 'link' : 'text';
  const pillColors = {
    backgroundColor: tones[tone].fill,
    borderColor: isSelected ? tones.link.fill : colors.outlineVariant,
  };
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        (pressed || disabled) && styles.dimmed,
      ]}
      {...pressableProps}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        {label !== null && (
          <AppText tone={tone} numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        )}
        {suffix && (
          <AppText tone={tone} style={[styles.label, styles.suffix]}>
            {suffix}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Pressable>
  );
}

/** Lays out Chips in wrapping lines. */
export function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 2,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: CONTENT_GAP,
    minHeight: 34,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 11,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontSize: 13, fontWeight: '600' },
  suffix: { flexShrink: 0, marginLeft: -CONTENT_GAP },
  dimmed: { opacity: DISABLED_OPACITY },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    maxWidth: '100%',
  },
});
