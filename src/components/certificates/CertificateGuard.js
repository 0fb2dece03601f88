import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCertificateView } from '../../hooks/data/useCertificateView.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Screen } from '../ui/Screen.js';
import { Skeleton } from '../ui/Skeleton.js';

function MissingCertificate() {
  const navigation = useNavigation();
  const { isLoaded, isSyncing } = useSyncStatus();
  // Later background syncs must not bring the skeleton back.
  const [hasSyncSettled, setHasSyncSettled] = useState(false);
  if (!hasSyncSettled && isLoaded && !isSyncing) {
    setHasSyncSettled(true);
  }

  return (
    <Screen>
      {!hasSyncSettled ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="shield-off-outline"
          title="No longer in your list"
          message="This certificate was deleted, or moved to another phone."
        >
          <Button
            label="Show my certificates"
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Certificates' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

/**
 * Renders children(certificateView) once the certificate is loaded. A link or a
 * notification can name one that has been deleted.
 */
export function CertificateGuard({ certificateId, children }) {
  const certificateView = useCertificateView(certificateId);
  return certificateView ? children(certificateView) : <MissingCertificate />;
}
