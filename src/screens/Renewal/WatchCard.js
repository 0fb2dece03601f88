import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.js';
import { Badge } from '../../components/ui/Badge.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { formatShortDate, formatShortEndpoint } from '../../domain/format.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { SPACING } from '../../theme.js';
import { describeWatch, getWatchAppearance } from './renewalView.js';
import { useRenewalActions } from './useRenewalActions.js';

export function WatchCard({ certificateView }) {
  const nowMs = useNowMs();
  const { isOnline } = useSyncStatus();
  const { markAction, recheckAction } = useRenewalActions(certificateView);
  const { startedAt, confirmedAt } = certificateView.renewalWatch;
  const { label, title, tone, icon } = getWatchAppearance(certificateView);
  const changedAt = confirmedAt ?? startedAt;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile name={icon} tone={tone} />}
        title={title}
        subtitle={formatShortEndpoint(certificateView)}
        badge={<Badge label={label} tone={tone} />}
      >
        {changedAt && (
          <AppText variant="caption" tone="muted">
            Since {formatShortDate(changedAt, nowMs)}
          </AppText>
        )}
      </ListRow>
      <View style={styles.body}>
        <AppText>{describeWatch(certificateView, nowMs)}</AppText>
        <View style={styles.buttons}>
          <Button
            label="Recheck"
            icon="refresh"
            isLoading={recheckAction.isRunning}
            disabled={!isOnline}
            style={styles.button}
            onPress={recheckAction.runAction}
          />
          <Button
            label="I renewed"
            icon="check"
            variant="secondary"
            isLoading={markAction.isRunning}
            disabled={!isOnline}
            style={styles.button}
            onPress={markAction.runAction}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 2, gap: 0 },
  body: { gap: SPACING.gap, padding: SPACING.card, paddingTop: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
