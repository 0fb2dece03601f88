import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { Button } from '../Button.js';
import { ConfirmDialog } from '../ConfirmDialog.js';
import { OfflineBanner } from '../OfflineBanner.js';
import { Screen } from '../Screen.js';
import { ChannelStatusCard } from './ChannelStatusCard.js';
import { RemoveChannelCard } from './RemoveChannelCard.js';

/** The screen around the fields of a channel, which is null when it is new. */
export function ChannelFormLayout({
  title,
  saveLabel,
  channel,
  form,
  formExit,
  children,
}) {
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();

  useLayoutEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);

  const saveButton = (
    <Button
      label={saveLabel}
      isLoading={form.isSubmitting}
      disabled={!isOnline}
      onPress={form.saveChanges}
    />
  );

  return (
    <Screen footer={(!channel || form.hasChanges) && saveButton}>
      <OfflineBanner message="Connect to save changes." />
      {channel && <ChannelStatusCard channel={channel} />}
      {children}
      {channel && (
        <RemoveChannelCard channel={channel} onRemoved={formExit.leaveScreen} />
      )}
      <ConfirmDialog {...formExit.dialogProps} />
    </Screen>
  );
}
