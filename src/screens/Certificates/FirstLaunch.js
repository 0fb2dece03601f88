import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AddDomainButton } from '../../components/certificates/AddDomainButton.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { Skeleton } from '../../components/ui/Skeleton.js';
import { getTransferRatio } from '../../domain/sync/transferProgress.js';
import { usePickBackup } from '../../hooks/actions/usePickBackup.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';

export function FirstLaunch() {
  const navigation = useNavigation();
  const { isOnline, error: syncError } = useSyncStatus();
  const { openBackup, isOpeningBackup } = usePickBackup();
  const isTransferRunning = getTransferRatio(syncError) !== null;

  if (isTransferRunning) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon="leaf"
      tone="ok"
      ringRatio={0.75}
      title="Add your first domain"
      message="Certleaf checks its certificate from the cloud every day and warns you well before it expires."
    >
      <AddDomainButton />
      <Button
        label="Import a list"
        icon="tray-arrow-down"
        variant="secondary"
        disabled={!isOnline}
        onPress={() => navigation.navigate('Import')}
      />
      <View>
        <Button
          label="I have a recovery code"
          variant="text"
          disabled={!isOnline}
          onPress={() => navigation.navigate('Transfer')}
        />
        <Button
          label="Restore from a backup"
          variant="text"
          isLoading={isOpeningBackup}
          disabled={!isOnline}
          onPress={openBackup}
        />
      </View>
    </EmptyState>
  );
}
