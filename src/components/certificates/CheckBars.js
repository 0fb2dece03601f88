import { formatCount, LIMITS } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { STATUS_APPEARANCES } from '../../domain/certificates/certificateText.js';

/** One bar per check, oldest first, in the tone of its status. */
export function CheckBars({ recentChecks }) {
  const { colors, tones } = useTheme();
  const checkTones = recentChecks.map(
    ({ status }) => STATUS_APPEARANCES[status].tone,
  );
  const problemCount = checkTones.filter(tone => tone === 'danger').length;
  const unusedCount = LIMITS.maxRecentCheckCount - recentChecks.length;
  const barColors = [
    ...Array(unusedCount).fill(colors.outlineVariant),
    ...checkTones.map(tone => tones[tone].color),
  ];

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${formatCount(recentChecks.length, 'check')}, ${problemCount} with a problem`}
      style={styles.bars}
    >
      {barColors.map((backgroundColor, index) => (
        <View key={index} style={[styles.bar, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: 3 },
  bar: { flex: 1, height: 24, borderRadius: 3 },
});
