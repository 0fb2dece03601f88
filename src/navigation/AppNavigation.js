import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import { OverlayHost } from '../components/ui/Overlay.js';
import { useAutoSync } from '../hooks/effects/useAutoSync.js';
import { useNotificationEffects } from '../hooks/effects/useNotificationEffects.js';
import { usePurchaseRecovery } from '../hooks/effects/usePurchaseRecovery.js';
import { LINKING } from './linking.js';
import { navigationRef } from './navigationRef.js';
import { RootStack } from './RootStack.js';

/** The work that belongs to no screen. It may navigate, so it waits for onReady. */
function AppEffects() {
  useAutoSync();
  useNotificationEffects();
  usePurchaseRecovery();
  return null;
}

export function AppNavigation() {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useTheme().navigation}
      linking={LINKING}
      onReady={() => setIsReady(true)}
    >
      {/* Sheets render here: inside every provider, and under the snackbar. */}
      <OverlayHost>
        <RootStack />
      </OverlayHost>
      {isReady && <AppEffects />}
    </NavigationContainer>
  );
}
