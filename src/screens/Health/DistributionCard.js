import { formatCount } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { Icon } from '../../components/ui/Icon.js';
import { RADIUS } from '../../theme.js';
import { ToneSegments } from './ToneSegments.js';

const MAX_BAR_HEIGHT = 78;
const MIN_BAR_HEIGHT = 2;
// Six columns must fit a 320-point screen.
const MAX_FONT_SIZE_MULTIPLIER = 1.1;

function Column({ label, count, countsByTone, maxCount, onPress }) {
  const { colors } = useTheme();
  const barStyle = {
    minHeight: MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT * count) / maxCount,
    backgroundColor: colors.outlineVariant,
  };
  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={`${label}: ${formatCount(count, 'certificate')}`}
      disabled={count === 0}
      style={styles.column}
      onPress={onPress}
    >
      <>
        <AppText
          variant="label"
          tone={count > 0 ? 'text' : 'muted'}
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          style={styles.text}
        >
          {count}
        </AppText>
        <View style={[styles.bar, barStyle]}>
          <ToneSegments countsByTone={countsByTone} />
        </View>
        <AppText
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          style={[styles.text, styles.axisLabel]}
        >
          {label}
        </AppText>
      </>
    </TouchableRipple>
  );
}

export function DistributionCard({ distribution, onOpenList }) {
  const maxCount = Math.max(1, ...distribution.map(bucket => bucket.count));
  return (
    <Card title="Days until expiry">
      <View style={styles.chart}>
        {distribution.map(bucket => (
          <Column
            key={bucket.label}
            {...bucket}
            maxCount={maxCount}
            onPress={() => onOpenList({ bucketFilter: bucket.label })}
          />
        ))}
      </View>
      {distribution.some(({ countsByTone }) => countsByTone.neutral > 0) && (
        <AppText variant="caption" tone="muted">
          <Icon name="square-rounded" size={12} tone="neutral" /> Paused, by
          last known expiry
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -5 },
  column: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 4,
    borderRadius: RADIUS.input,
  },
  bar: {
    marginHorizontal: 5,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    overflow: 'hidden',
  },
  text: { textAlign: 'center' },
  axisLabel: { fontSize: 12 },
});
