import { useNavigation } from '@react-navigation/native';

import { ActionBar, ActionTile } from '../../components/ui/ActionBar.js';
import {
  getCheckErrorMessage,
  getCheckResultMessage,
} from '../../domain/certificates/certificateText.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useCertificateActions } from '../../hooks/actions/useCertificateActions.js';
import { useSetPaused } from '../../hooks/actions/useSetPaused.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { useProNavigation } from '../../hooks/ui/useProNavigation.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';

export function DetailsActions({ certificateView }) {
  const navigation = useNavigation();
  const openProScreen = useProNavigation();
  const setPaused = useSetPaused();
  const { checkNow } = useCertificateActions();
  const { proOwned } = useEntitlements();
  const { isOnline } = useSyncStatus();
  const { showMessage } = useSnackbar();
  const { id: certificateId, paused } = certificateView;

  const check = useAsyncAction(
    async () => {
      const { certificate } = await checkNow(certificateId);
      showMessage(getCheckResultMessage(certificate));
    },
    error => getCheckErrorMessage(certificateView, error),
  );

  return (
    <ActionBar>
      <ActionTile
        label="Check now"
        icon="refresh"
        isLoading={check.isRunning}
        disabled={!isOnline}
        onPress={check.runAction}
      />
      <ActionTile
        label={paused ? 'Resume' : 'Pause'}
        icon={paused ? 'play' : 'pause'}
        onPress={() => setPaused([certificateView], !paused)}
      />
      <ActionTile
        label="Reminders"
        icon="bell-cog-outline"
        onPress={() => navigation.navigate('Reminders', { certificateId })}
      />
      <ActionTile
        label="Renewal"
        icon="autorenew"
        isLocked={!proOwned}
        onPress={() => openProScreen('Renewal', { certificateId })}
      />
      <ActionTile
        label="PDF"
        icon="file-document-outline"
        isLocked={!proOwned}
        onPress={() => openProScreen('Report', { certificateId })}
      />
    </ActionBar>
  );
}
