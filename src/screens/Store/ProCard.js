import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { Icon } from '../../components/ui/Icon.js';
import { OfferBadge } from './OfferBadge.js';
import { hasOfferButton, OfferButton } from './OfferButton.js';

const BENEFITS = [
  'Renewal tracking and troubleshooting',
  'Email alerts with a delivery log',
  'Slack, WeCom, Feishu, DingTalk, webhooks',
  'PDF reports for clients and audits',
];

export function ProCard({ offer, checkout }) {
  const { tones } = useTheme();

  return (
    <Card style={{ borderColor: tones.pro.color }}>
      <View style={styles.titleLine}>
        <AppText variant="heading" accessibilityRole="header">
          Certleaf PRO
        </AppText>
        <OfferBadge offer={offer} />
      </View>
      {BENEFITS.map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check" tone="pro" />
          <AppText style={styles.benefitText}>{benefit}</AppText>
        </View>
      ))}
      {hasOfferButton(offer) && (
        <OfferButton
          offer={offer}
          checkout={checkout}
          label={`Unlock PRO · ${offer.displayPrice}`}
        />
      )}
      <AppText variant="caption" tone="muted" style={styles.note}>
        PRO adds no slots. Monitoring stays free.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  benefit: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  benefitText: { flex: 1 },
  note: { textAlign: 'center' },
});
