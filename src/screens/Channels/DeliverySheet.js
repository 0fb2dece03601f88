import { Banner } from '../../components/ui/Banner.js';
import { BottomSheet } from '../../components/ui/BottomSheet.js';
import { CopyableField, FieldList } from '../../components/ui/CopyableField.js';
import {
  getDeliveryBadge,
  getDeliveryFields,
} from '../../domain/channels/deliveryLog.js';
import { describeFailureCause } from '../../domain/channels/failureCauses.js';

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
      <FieldList>
        {getDeliveryFields(delivery).map(({ label, value }) => (
          <CopyableField key={label} name={label} value={value} />
        ))}
      </FieldList>
    </BottomSheet>
  );
}
