import { isWatchOpen } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { useSetPaused } from '../../hooks/actions/useSetPaused.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { useRenewalActions } from './useRenewalActions.js';

/** A button for a value of useAsyncAction that needs the backend. */
function ActionButton({ action, ...buttonProps }) {
  const { isOnline } = useSyncStatus();
  return (
    <Button
      isLoading={action.isRunning}
      disabled={!isOnline}
      style={styles.button}
      onPress={action.runAction}
      {...buttonProps}
    />
  );
}

export function WatchButtons({ certificateView }) {
  const setPaused = useSetPaused();
  const { markAction, recheckAction, cancelAction, question } =
    useRenewalActions(certificateView);

  return (
    <View style={styles.buttons}>
      {certificateView.paused ? (
        <Button
          label="Resume"
          icon="play"
          style={styles.button}
          onPress={() => setPaused([certificateView], false)}
        />
      ) : (
        <>
          <ActionButton label="Recheck" icon="refresh" action={recheckAction} />
          <ActionButton
            label="I renewed"
            icon="check"
            variant="secondary"
            action={markAction}
          />
        </>
      )}
      {isWatchOpen(certificateView.renewalWatch) && (
        <ActionButton
          label="Cancel watch"
          variant="text"
          isCompact
          style={styles.cancelButton}
          action={cancelAction}
        />
      )}
      <ConfirmDialog
        {...question}
        cancelLabel="No, that’s it"
        confirmLabel="Watch for another"
        confirmVariant="primary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
  // Its touch target extends into the card's padding.
  cancelButton: { flexBasis: '100%', marginTop: -4, marginBottom: -10 },
});
