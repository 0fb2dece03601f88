import { Pressable, StyleSheet, View } from 'react-native';
import { Switch, useTheme } from 'react-native-paper';

import { SPACING, TOUCH_TARGET_SIZE } from '../../theme.js';
import { AppText } from './AppText.js';

/** A labelled switch for the inside of a Card. */
export function SwitchRow({
  label,
  description,
  value,
  disabled = false,
  onValueChange,
}) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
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
  body: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 2,
    paddingRight: SPACING.gap,
  },
});
