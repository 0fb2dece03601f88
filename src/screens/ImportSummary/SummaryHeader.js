import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Banner } from '../../components/ui/Banner.js';
import { Card } from '../../components/ui/Card.js';
import { CountLabel } from '../../components/ui/CountLabel.js';
import { StatusHeader } from '../../components/ui/StatusHeader.js';
import { SPACING } from '../../theme.js';
import { NonPublicBanner } from './NonPublicBanner.js';
import { getSummaryHeadline } from './summaryHeadline.js';

export function SummaryHeader({ summary, isRestore, hasSettings }) {
  return (
    <View style={styles.header}>
      <StatusHeader
        {...getSummaryHeadline(summary, { isRestore, hasSettings })}
      />
      <SyncBanner />
      <Card style={styles.counts}>
        <CountLabel count={summary.addedCount} label="Added" tone="ok" />
        {summary.problemCount > 0 && (
          <CountLabel
            count={summary.problemCount}
            label={summary.problemCount === 1 ? 'Problem' : 'Problems'}
            tone="danger"
          />
        )}
        <CountLabel
          count={summary.notAddedCount}
          label="Not added"
          tone="warning"
        />
      </Card>
      {summary.nonPublicViews.length > 0 && (
        <NonPublicBanner certificateViews={summary.nonPublicViews} />
      )}
      {isRestore && (
        <Banner
          icon="cellphone"
          title="Moving to a new phone?"
          message="A backup leaves out your alerts, email addresses and webhooks, and the old setup keeps running. A recovery code, in the old phone’s Settings, moves everything."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, marginBottom: SPACING.gap },
  counts: { flexDirection: 'row', paddingVertical: 10 },
});
