import { formatCount } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button.js';
import { filterByOutcome } from '../../domain/importPreview.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

/** Imports the new rows, or opens the Store when none of them has a slot. */
export function ImportButton({ form }) {
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  const newCount = filterByOutcome(form.rows, 'new').length;

  if (newCount === 0 && filterByOutcome(form.rows, 'slotLimit').length > 0) {
    return (
      <Button
        label="Add slots to import"
        disabled={!isOnline}
        onPress={() => navigation.navigate('Store', { reason: 'slotLimit' })}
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
