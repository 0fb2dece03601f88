import { formatCount } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';

const MAX_BAR_HEIGHT = 78;
const MIN_BAR_HEIGHT = 2;
// Six columns must fit a 320-point screen.
const MAX_FONT_SIZE_MULTIPLIER = 1.1;

function Column({ label, severity, count, maxCount }) {
  const { colors, tones } = useTheme();
  const barStyle = {
    height: MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT * count) / maxCount,
    backgroundColor: count > 0 ? tones[severity].color : colors.outlineVariant,
  };
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`${label}: ${formatCount(count, 'certificate')}`}
      style={styles.column}
    >
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
        style={styles.text}
      >
        {count}
      </AppText>
      <View style={[styles.bar, barStyle]} />
      <AppText
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
        style={[styles.text, styles.axisLabel]}
      >
        {label}
      </AppText>
    </View>
  );
}

export function DistributionCard({ distribution }) {
  const maxCount = Math.max(1, ...distribution.map(bucket => bucket.count));
  return (
    <Card title="Days until expiry">
      <View style={styles.chart}>
        {distribution.map(bucket => (
          <Column key={bucket.label} {...bucket} maxCount={maxCount} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -5 },
  column: { flex: 1, gap: 4 },
  bar: { marginHorizontal: 5, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  text: { textAlign: 'center' },
  axisLabel: { fontSize: 12 },
});
