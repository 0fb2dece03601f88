import { formatCount } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow.js';
import { SPACING } from '../../theme.js';

export function PlanCard() {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { proOwned, slotTotal, usedSlotCount } = useEntitlements();
  const excessCount = usedSlotCount - slotTotal;
  const storeButton = (
    <Button
      label={proOwned ? 'Add slots' : 'Slots and PRO'}
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('Store')}
    />
  );

  return (
    <Card>
      <View style={styles.summary}>
        <IconTile name="leaf" tone={proOwned ? 'pro' : 'ok'} />
        <View style={styles.text}>
          <AppText variant="row">
            {proOwned ? 'Certleaf PRO' : 'Free plan'}
          </AppText>
          <AppText variant="caption" tone="muted">
            {usedSlotCount} of {slotTotal} slots used
          </AppText>
        </View>
        {!isNarrow && storeButton}
      </View>
      <ProgressBar
        ratio={usedSlotCount / slotTotal}
        tone={excessCount > 0 ? 'warning' : 'link'}
        label="Slots used"
      />
      {excessCount > 0 && (
        <AppText variant="caption" tone="warning">
          {formatCount(excessCount, 'certificate is', 'certificates are')}{' '}
          paused because a slot pack was refunded, ended or taken over by other
          phones. Restore purchases, add slots or delete some to resume.
        </AppText>
      )}
      <AppText variant="caption" tone="muted">
        {proOwned ? 'You have' : 'PRO adds'} renewal tracking, email and webhook
        alerts, and PDF reports.
      </AppText>
      {isNarrow && storeButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1, gap: 1 },
});
