import { formatCount } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/ui/Button.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';

/** Imports the new rows, or opens the Store when none of them has a slot. */
export function ImportButton({ form }) {
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  const { newCount, overLimitCount } = form;

  if (newCount === 0 && overLimitCount > 0) {
    return (
      <Button
        label="Add slots to import"
        disabled={!isOnline}
        onPress={() =>
          navigation.navigate('Store', { reason: 'slotLimit', overLimitCount })
        }
      />
    );
  }
  return (
    <Button
      label={
        newCount > 0 ? `Import ${formatCount(newCount, 'domain')}` : 'Import'
      }
      isLoading={form.isImporting}
      disabled={!isOnline || newCount === 0}
      onPress={form.startImport}
    />
  );
}
