import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { Icon } from '../../components/ui/Icon.js';
import { isExpiryUnverified } from '../../domain/certificates/detailsView.js';
import { SPACING } from '../../theme.js';
import { getChecklist } from './checklist.js';

const ICONS_BY_OUTCOME = {
  passed: { name: 'check-circle', tone: 'ok' },
  failed: { name: 'close-circle', tone: 'danger' },
  accepted: { name: 'bell-off-outline' },
  unknown: { name: 'help-circle-outline' },
  absent: { name: 'minus-circle-outline' },
};

export function ChecklistCard({ certificateView, snapshot, nowMs }) {
  if (
    ['pending', 'error'].includes(certificateView.status) ||
    isExpiryUnverified(certificateView)
  ) {
    return null;
  }
  return (
    <Card title="What was checked">
      {getChecklist({ certificateView, snapshot, nowMs }).map(
        ({ outcome, label, value }) => (
          <View key={label} accessible style={styles.item}>
            <Icon {...ICONS_BY_OUTCOME[outcome]} isInline />
            <View style={styles.text}>
              <AppText variant="rowRegular">{label}</AppText>
              <AppText variant="caption" tone="muted" style={styles.value}>
                {value}
              </AppText>
            </View>
          </View>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 10 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  value: { maxWidth: '100%' },
});
