import { formatCount, LIMITS } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { TextLink } from '../../components/ui/TextLink.js';
import { STATUS_APPEARANCES } from '../../domain/certificates/certificateText.js';
import { formatShortDate } from '../../domain/format.js';

function CheckBars({ recentChecks }) {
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

export function RecentChecksCard({ certificateView, nowMs }) {
  const navigation = useNavigation();
  const {
    id: certificateId,
    recentChecks,
    statusSince,
    expiresAt,
  } = certificateView;
  if (recentChecks.length === 0) {
    return null;
  }
  const { status } = recentChecks.at(-1);
  const sinceMs = status === 'expired' ? expiresAt : statusSince;

  return (
    <Card title="Recent checks">
      <CheckBars recentChecks={recentChecks} />
      <View style={styles.footer}>
        <AppText variant="caption" tone="muted" style={styles.caption}>
          {`${STATUS_APPEARANCES[status].label} since ${formatShortDate(sinceMs, nowMs)}`}
        </AppText>
        <TextLink
          label="History"
          onPress={() => navigation.navigate('History', { certificateId })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: 3 },
  bar: { flex: 1, height: 24, borderRadius: 3 },
  footer: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
});
