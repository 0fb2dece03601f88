import { useNavigation } from '@react-navigation/native';
import { FAB } from 'react-native-paper';

import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';

export function FloatingAddButton() {
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  return (
    <FAB
      icon="plus"
      accessibilityLabel="Add certificate"
      disabled={!isOnline}
      onPress={() => navigation.navigate('AddCertificate')}
    />
  );
}
