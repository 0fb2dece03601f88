import { useBackgroundStatus } from '../../hooks/data/useBackgroundStatus.js';
import { AppText } from '../ui/AppText.js';
import { BottomSheet } from '../ui/BottomSheet.js';
import { Button } from '../ui/Button.js';

/** Names the switch to turn off, because Android opens only the App info page. */
export function HibernationSheet({ isVisible, onDismiss }) {
  const { openHibernationSettings } = useBackgroundStatus();

  function openSettings() {
    onDismiss();
    openHibernationSettings();
  }

  return (
    <BottomSheet
      title="Keep alerts arriving"
      isVisible={isVisible}
      isPadded
      onDismiss={onDismiss}
    >
      <AppText tone="muted">
        When you haven’t opened Certleaf for a few months, Android pauses it,
        and no alert reaches this phone.
      </AppText>
      <AppText>
        On the next screen, scroll down and turn off{' '}
        <AppText variant="label">Pause app activity if unused</AppText>. Some
        phones call it <AppText variant="label">Manage app if unused</AppText>{' '}
        or <AppText variant="label">Remove permissions</AppText>.
      </AppText>
      <Button
        label="Open system settings"
        icon="open-in-new"
        onPress={openSettings}
      />
    </BottomSheet>
  );
}
