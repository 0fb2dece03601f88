import { useNavigation } from '@react-navigation/native';

import { ListCard } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { formatDate } from '../../domain/format.js';
import { useInstallation } from '../../hooks/data/useInstallation.js';

export function RecoveryCard() {
  const navigation = useNavigation();
  const createdAt = useInstallation()?.recoveryCodeCreatedAt;

  return (
    <ListCard>
      <ListRow
        icon="key-variant"
        title="Recovery code"
        subtitle={
          createdAt
            ? `Created on ${formatDate(createdAt)}`
            : 'Create one in case you lose this phone'
        }
        hasChevron
        onPress={() => navigation.navigate('RecoveryCode')}
      />
      <ListRow
        icon="cellphone-arrow-down"
        title="I have a recovery code"
        subtitle="Move a setup to this phone"
        hasChevron
        onPress={() => navigation.navigate('Transfer')}
      />
    </ListCard>
  );
}
