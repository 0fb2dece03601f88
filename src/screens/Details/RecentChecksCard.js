import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CheckBars } from '../../components/certificates/CheckBars.js';
import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { TextLink } from '../../components/ui/TextLink.js';
import { STATUS_APPEARANCES } from '../../domain/certificates/certificateText.js';
import { formatShortDate } from '../../domain/format.js';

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
  // An edit, or the time alone, can change the status between two checks.
  const period =
    status === certificateView.status
      ? `since ${formatShortDate(sinceMs, nowMs)}`
      : 'at the last check';

  return (
    <Card title="Recent checks">
      <CheckBars recentChecks={recentChecks} />
      <View style={styles.footer}>
        <AppText variant="caption" tone="muted" style={styles.caption}>
          {`${STATUS_APPEARANCES[status].label} ${period}`}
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
  footer: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
});
