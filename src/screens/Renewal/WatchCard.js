import { StyleSheet, View } from 'react-native';

import { EndpointText } from '../../components/certificates/EndpointText.js';
import { AppText } from '../../components/ui/AppText.js';
import { Badge } from '../../components/ui/Badge.js';
import { Card } from '../../components/ui/Card.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { formatShortDate } from '../../domain/format.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSettings } from '../../hooks/data/useSettings.js';
import { SPACING } from '../../theme.js';
import { describeWatch } from './renewalView.js';
import { WatchButtons } from './WatchButtons.js';

export function WatchCard({ certificateView }) {
  const nowMs = useNowMs();
  const { settings } = useSettings();
  const { label, title, tone, icon, text, sinceMs } = describeWatch(
    certificateView,
    settings,
    nowMs,
  );

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile name={icon} tone={tone} />}
        title={title}
        subtitle={sinceMs && `Since ${formatShortDate(sinceMs, nowMs)}`}
        badge={<Badge label={label} tone={tone} />}
      />
      <View style={styles.body}>
        <AppText variant="label">
          <EndpointText endpoint={certificateView} isDefaultPortHidden />
        </AppText>
        <AppText>{text}</AppText>
        <WatchButtons certificateView={certificateView} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 2, gap: 0 },
  body: { gap: SPACING.gap, padding: SPACING.card, paddingTop: 0 },
});
