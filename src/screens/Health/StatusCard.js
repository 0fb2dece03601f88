import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { CountLabel } from '../../components/ui/CountLabel.js';
import { STATUS_APPEARANCES } from '../../domain/certificates/certificateText.js';
import { getHealthHeadline } from '../../domain/certificates/healthReport.js';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow.js';
import { RADIUS } from '../../theme.js';

const CHECKED_STATUSES = ['ok', 'expiring', 'expired', 'invalid', 'error'];

/** Repeats the counts below it, so screen readers skip it. */
function SeverityBar({ countsByTone }) {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {Object.entries(countsByTone)
        .filter(([, count]) => count > 0)
        .map(([tone, count]) => (
          <View
            key={tone}
            style={[
              styles.segment,
              { flexGrow: count, backgroundColor: tones[tone].color },
            ]}
          />
        ))}
    </View>
  );
}

export function StatusCard({ report, onSelectStatus }) {
  const isNarrow = useIsNarrow();
  const { statusCounts, severityCounts } = report;
  const statuses =
    statusCounts.pending > 0
      ? [...CHECKED_STATUSES, 'pending']
      : CHECKED_STATUSES;
  const isWrapped = isNarrow || statusCounts.pending > 0;

  return (
    <Card style={styles.card}>
      <AppText variant="heading" accessibilityRole="header">
        {getHealthHeadline(report)}
      </AppText>
      <SeverityBar
        countsByTone={{ ...severityCounts, muted: statusCounts.pending }}
      />
      <View style={styles.counts}>
        {statuses.map(status => (
          <CountLabel
            key={status}
            count={statusCounts[status]}
            label={STATUS_APPEARANCES[status].label}
            tone={STATUS_APPEARANCES[status].tone}
            style={isWrapped && styles.wrappedCount}
            onPress={() => onSelectStatus(status)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 10 },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  segment: { minWidth: 6 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  wrappedCount: { flexGrow: 0, flexBasis: '33%' },
});
