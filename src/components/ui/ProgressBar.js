import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../theme.js';

/** A bar filled by ratio (0 to 1); label is read by screen readers. */
export function ProgressBar({ ratio, tone = 'link', label }) {
  const { colors, tones } = useTheme();
  const percent = Math.round(100 * Math.min(ratio, 1));
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      <View
        style={{ width: `${percent}%`, backgroundColor: tones[tone].color }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
