import { formatCount } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { filterByOutcome } from '../../domain/import/importPreview.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { Button } from '../ui/Button.js';

/**
 * Reads "<verb> 3 <noun>s" for the new rows, or opens the Store when none of
 * them has a slot.
 */
export function ImportButton({ rows, verb, noun, isLoading, onPress }) {
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  const newCount = filterByOutcome(rows, 'new').length;
  const overLimitCount = filterByOutcome(rows, 'slotLimit').length;

  if (newCount === 0 && overLimitCount > 0) {
    return (
      <Button
        label={`Add slots to ${verb.toLowerCase()}`}
        disabled={!isOnline}
        onPress={() =>
          navigation.navigate('Store', { reason: 'slotLimit', overLimitCount })
        }
      />
    );
  }
  return (
    <Button
      label={newCount > 0 ? `${verb} ${formatCount(newCount, noun)}` : verb}
      isLoading={isLoading}
      disabled={!isOnline || newCount === 0}
      onPress={onPress}
    />
  );
}
