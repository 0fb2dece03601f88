import { useNavigation } from '@react-navigation/native';

import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Screen } from '../ui/Screen.js';

/** Locks a PRO screen that is open when PRO is refunded or moves to another phone. */
export function ProGuard({ children }) {
  const navigation = useNavigation();
  const { proOwned } = useEntitlements();
  if (proOwned) {
    return children;
  }
  return (
    <Screen>
      <EmptyState
        icon="lock"
        tone="pro"
        title="Part of Certleaf PRO"
        message="One purchase unlocks renewal tracking, email and webhook alerts, and PDF reports."
      >
        <Button
          label="See PRO"
          onPress={() =>
            navigation.navigate('Store', { reason: 'proRequired' })
          }
        />
      </EmptyState>
    </Screen>
  );
}
