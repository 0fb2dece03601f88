import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { formatShortDate, formatShortEndpoint } from '../../domain/format.js';
import { describeWatch, getWatchAppearance } from '../../domain/renewalView.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { SPACING } from '../../theme.js';
import { useRenewalActions } from './useRenewalActions.js';

export function WatchCard({ certificate }) {
  const nowMs = useNowMs();
  const { isOnline } = useSyncStatus();
  const { markAction, recheckAction } = useRenewalActions(certificate.id);
  const { startedAt, confirmedAt } = certificate.renewalWatch;
  const { label, title, tone, icon } = getWatchAppearance(certificate);
  const changedAt = confirmedAt ?? startedAt;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile name={icon} tone={tone} />}
        title={title}
        subtitle={formatShortEndpoint(certificate)}
        badge={<Badge label={label} tone={tone} />}
      >
        {changedAt && (
          <AppText variant="caption" tone="muted">
            Since {formatShortDate(changedAt, nowMs)}
          </AppText>
        )}
      </ListRow>
      <View style={styles.body}>
        <AppText>{describeWatch(certificate, nowMs)}</AppText>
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
