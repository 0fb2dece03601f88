import { StyleSheet, View } from 'react-native';
import { Switch, useTheme } from 'react-native-paper';

import { SPACING, TOUCH_TARGET_SIZE } from '../theme.js';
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
      <View style={styles.body}>
        <AppText variant="rowRegular">{label}</AppText>
        {description ? (
          <AppText variant="caption" tone="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      <Switch
        value={value}
        disabled={disabled}
        color={colors.onPrimary}
        thumbColor={colors.onPrimary}
        trackColor={{ false: colors.outline, true: colors.primary }}
        hitSlop={SPACING.gap}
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
    gap: SPACING.gap,
    minHeight: TOUCH_TARGET_SIZE,
  },
  body: { flex: 1, gap: 2 },
});
