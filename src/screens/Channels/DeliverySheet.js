import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import {
  getDeliveryBadge,
  getDeliveryFields,
} from '../../domain/channels/deliveryLog.js';
import { describeFailureCause } from '../../domain/channels/failureCauses.js';
import { SPACING } from '../../theme.js';

const SENT_TEXT = { title: 'Sent', hint: 'The server accepted the message.' };

export function DeliverySheet({ delivery, isVisible, onDismiss }) {
  const { channelName, failureCause } = delivery;
  const { title, hint } = failureCause
    ? describeFailureCause(failureCause)
    : SENT_TEXT;

  return (
    <BottomSheet
      isVisible={isVisible}
      title={channelName}
      isPadded
      onDismiss={onDismiss}
    >
      <Banner
        tone={getDeliveryBadge(delivery).tone}
        icon={failureCause ? 'alert-circle-outline' : 'check-circle-outline'}
        title={title}
        message={hint}
      />
      {getDeliveryFields(delivery).map(({ label, value }) => (
        <View key={label} style={styles.field}>
          <AppText tone="muted">{label}</AppText>
          <AppText style={styles.value}>{value}</AppText>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', gap: SPACING.screen },
  value: { flex: 1, textAlign: 'right' },
});
