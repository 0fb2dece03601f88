import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { AppText } from '../../components/ui/AppText.js';
import { Banner } from '../../components/ui/Banner.js';
import { Card } from '../../components/ui/Card.js';
import { CountLabel } from '../../components/ui/CountLabel.js';
import { IconRing } from '../../components/ui/Ring.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { SPACING } from '../../theme.js';
import { NonPublicBanner } from './NonPublicBanner.js';
import { getSummaryHeadline } from './summaryHeadline.js';

export function SummaryHeader({ summary, isRestore, hasSettings }) {
  const { tone, icon, ratio, title, message } = getSummaryHeadline(summary, {
    isRestore,
    hasSettings,
  });
  useAnnouncement(title);

  return (
    <View style={styles.header}>
      <View style={styles.status}>
        <IconRing icon={icon} tone={tone} ratio={ratio} />
        <AppText
          variant="heading"
          accessibilityRole="header"
          style={[styles.text, styles.title]}
        >
          {title}
        </AppText>
        {message && (
          <AppText tone="muted" style={styles.text}>
            {message}
          </AppText>
        )}
      </View>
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
          message="A backup has no email addresses or webhooks, so add them again. On the old phone, tap Delete cloud data so that alerts don’t arrive twice."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, marginBottom: SPACING.gap },
  status: { alignItems: 'center', gap: 4 },
  text: { textAlign: 'center', paddingHorizontal: SPACING.screen },
  title: { marginTop: 6 },
  counts: { flexDirection: 'row', paddingVertical: 10 },
});
