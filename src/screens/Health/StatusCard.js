import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import {
  CountLabel,
  MAX_LABEL_FONT_SCALE,
} from '../../components/ui/CountLabel.js';
import { STATUS_APPEARANCES } from '../../domain/certificates/certificateText.js';
import {
  CHECKED_STATUSES,
  getHealthHeadline,
} from '../../domain/certificates/healthReport.js';
import { RADIUS, SPACING } from '../../theme.js';
import { ToneSegments } from './ToneSegments.js';

// The longest label with a gap, at a fontScale of 1.
const MIN_COLUMN_WIDTH = 58;

/** Returns the width that lays out itemCount counts in even rows. */
function useColumnWidth(itemCount) {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 4 * SPACING.screen;
  const labelScale = Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  const maxColumnCount = Math.floor(
    contentWidth / (MIN_COLUMN_WIDTH * labelScale),
  );
  const rowCount = Math.ceil(itemCount / maxColumnCount);
  // Below 100% in all, so that rounding cannot wrap the last column.
  return `${99 / Math.ceil(itemCount / rowCount)}%`;
}

export function StatusCard({ report, onSelectStatus }) {
  const { statusCounts, countsByTone } = report;
  const statuses =
    statusCounts.pending > 0
      ? [...CHECKED_STATUSES, 'pending']
      : CHECKED_STATUSES;
  const flexBasis = useColumnWidth(statuses.length);

  return (
    <Card style={styles.card}>
      <AppText variant="heading" accessibilityRole="header">
        {getHealthHeadline(report)}
      </AppText>
      <View aria-hidden style={styles.bar}>
        <ToneSegments countsByTone={countsByTone} />
      </View>
      <View style={styles.counts}>
        {statuses.map(status => (
          <CountLabel
            key={status}
            count={statusCounts[status]}
            label={STATUS_APPEARANCES[status].label}
            tone={STATUS_APPEARANCES[status].tone}
            style={[styles.count, { flexBasis }]}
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
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  count: { flexGrow: 0 },
});
