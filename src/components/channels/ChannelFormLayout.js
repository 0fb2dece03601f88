import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { isChannelFailing } from '../../domain/channels/channelText.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { SyncBanner } from '../sync/SyncBanner.js';
import { Button } from '../ui/Button.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';
import { Screen } from '../ui/Screen.js';
import { ChannelFailureBanner } from './ChannelFailureBanner.js';
import { ChannelOptionsCard } from './ChannelOptionsCard.js';
import { ChannelStatusCard } from './ChannelStatusCard.js';
import { RemoveChannelCard } from './RemoveChannelCard.js';

/** The screen around the fields of a channel, which is null when it is new. */
export function ChannelFormLayout({
  title,
  saveLabel,
  namePlaceholder,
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
      {channel && isChannelFailing(channel) && (
        <ChannelFailureBanner failure={channel.failure} />
      )}
      {channel && <ChannelStatusCard channel={channel} form={form} />}
      {children}
      <ChannelOptionsCard
        options={form.options}
        namePlaceholder={namePlaceholder}
      />
      {channel && (
        <RemoveChannelCard channel={channel} onRemoved={formExit.leaveScreen} />
      )}
      <ConfirmDialog {...formExit.dialogProps} />
    </Screen>
  );
}
