import { useNavigation } from '@react-navigation/native';

import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { Button } from '../ui/Button.js';

/** The action of an empty state that has no certificates to show. */
export function AddDomainButton() {
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  return (
    <Button
      label="Add domain"
      icon="plus"
      disabled={!isOnline}
      onPress={() => navigation.navigate('AddCertificate')}
    />
  );
}
