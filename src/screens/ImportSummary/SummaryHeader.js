import { formatCount } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { AppText } from '../../components/ui/AppText.js';
import { Banner } from '../../components/ui/Banner.js';
import { Card } from '../../components/ui/Card.js';
import { CountLabel } from '../../components/ui/CountLabel.js';
import { IconRing } from '../../components/ui/Ring.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { SPACING } from '../../theme.js';

function getAppearance(summary, isRestore) {
  const { addedCount, skippedCount, checkCount, finishedCheckCount } = summary;
  if (finishedCheckCount < checkCount) {
    return {
      tone: 'link',
      icon: 'cloud-sync-outline',
      ratio: finishedCheckCount / checkCount,
      title: 'Running the first checks',
      message: `${finishedCheckCount} of ${checkCount} checked. You can leave: the checks go on in the cloud.`,
    };
  }
  if (isRestore && summary.overLimitCount > 0) {
    return {
      tone: 'warning',
      icon: 'exclamation',
      ratio: addedCount / (addedCount + summary.overLimitCount),
      title: 'Partly restored',
      message: `${formatCount(summary.overLimitCount, 'domain')} had no free slot. If you bought slots before, restore your purchases, then import the rest.`,
    };
  }
  const isUnsuccessful = addedCount === 0 && skippedCount > 0;
  const finishedTitle = isRestore ? 'Restore finished' : 'Import finished';
  return {
    tone: isUnsuccessful ? 'warning' : 'ok',
    icon: isUnsuccessful ? 'exclamation' : 'check',
    ratio: 1,
    title: isUnsuccessful ? 'No domains were added' : finishedTitle,
    message: isRestore ? 'Your reminder settings were restored.' : null,
  };
}

export function SummaryHeader({ summary, isRestore }) {
  const { tone, icon, ratio, title, message } = getAppearance(
    summary,
    isRestore,
  );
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
        <CountLabel
          count={summary.skippedCount}
          label="Not added"
          tone="warning"
        />
      </Card>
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
