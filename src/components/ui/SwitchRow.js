import { Pressable, StyleSheet, View } from 'react-native';
import { Switch, useTheme } from 'react-native-paper';

import { DISABLED_OPACITY, SPACING, TOUCH_TARGET_SIZE } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** A labelled switch: with an icon a row of a ListCard, else part of a Card. */
export function SwitchRow({
  icon,
  label,
  description,
  value,
  disabled = false,
  onValueChange,
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, icon && styles.listRow]}>
      {icon && <Icon name={icon} />}
      {/* A native switch is smaller than a touch target and ignores hitSlop. */}
      <Pressable
        accessible={false}
        focusable={false}
        style={styles.body}
        onPress={disabled ? null : () => onValueChange(!value)}
      >
        <AppText variant="rowRegular">{label}</AppText>
        {description ? (
          <AppText variant="caption" tone="muted">
            {description}
          </AppText>
        ) : null}
      </Pressable>
      <Switch
        value={value}
        disabled={disabled}
        color={colors.onPrimary}
        thumbColor={colors.onPrimary}
        trackColor={{ false: colors.outline, true: colors.primary }}
        accessibilityLabel={label}
        style={disabled && styles.disabledSwitch}
        onValueChange={onValueChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
  },
  listRow: {
    gap: SPACING.gap,
    minHeight: 52,
    paddingHorizontal: SPACING.card,
    paddingVertical: 8,
  },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 2,
    paddingRight: SPACING.gap,
  },
  // thumbColor and trackColor also replace Android's colors for disabled.
  disabledSwitch: { opacity: DISABLED_OPACITY },
});
