import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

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

// The screen width, in units of fontScale, that five tiles need side by side.
const MIN_ROW_WIDTH = 320;

export function DetailsActions({ certificateView }) {
  const navigation = useNavigation();
  const openProScreen = useProNavigation();
  const setPaused = useSetPaused();
  const { checkNow } = useCertificateActions();
  const { proOwned } = useEntitlements();
  const { isOnline } = useSyncStatus();
  const { showMessage } = useSnackbar();
  const { width, fontScale } = useWindowDimensions();
  const style =
    width / fontScale < MIN_ROW_WIDTH ? styles.wrappedTile : styles.tile;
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
        style={style}
        onPress={check.runAction}
      />
      <ActionTile
        label={paused ? 'Resume' : 'Pause'}
        icon={paused ? 'play' : 'pause'}
        style={style}
        onPress={() => setPaused([certificateView], !paused)}
      />
      <ActionTile
        label="Reminders"
        icon="bell-cog-outline"
        style={style}
        onPress={() => navigation.navigate('Reminders', { certificateId })}
      />
      <ActionTile
        label="Renewal"
        icon="autorenew"
        isLocked={!proOwned}
        style={style}
        onPress={() => openProScreen('Renewal', { certificateId })}
      />
      <ActionTile
        label="PDF"
        icon="file-document-outline"
        isLocked={!proOwned}
        style={style}
        onPress={() => openProScreen('Report', { certificateId })}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: 0, paddingHorizontal: 0 },
  wrappedTile: { flexGrow: 0, flexBasis: '31.5%' },
});
