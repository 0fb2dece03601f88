import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { SyncBanner } from '../sync/SyncBanner.js';
import { Button } from '../ui/Button.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';
import { Screen } from '../ui/Screen.js';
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
      <SyncBanner message="Connect to save changes." />
      {channel && <ChannelStatusCard channel={channel} />}
      {children}
      {channel && (
        <RemoveChannelCard channel={channel} onRemoved={formExit.leaveScreen} />
      )}
      <ConfirmDialog {...formExit.dialogProps} />
    </Screen>
  );
}
