import { ImportButton } from '../../components/import/ImportButton.js';
import { Button } from '../../components/ui/Button.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';

export function RestoreFooter({ form }) {
  const { isOnline } = useSyncStatus();
  const { rows, includesSettings, isRestoring, startRestore } = form;
  const hasOutcome = outcome => rows.some(row => row.outcome === outcome);
  const isSettingsOnly = includesSettings && !hasOutcome('new');
  const hasImportButton = !isSettingsOnly || hasOutcome('slotLimit');

  return (
    <>
      {isSettingsOnly && (
        <Button
          label="Restore the settings"
          variant={hasImportButton ? 'secondary' : 'primary'}
          isLoading={isRestoring}
          disabled={!isOnline}
          onPress={startRestore}
        />
      )}
      {hasImportButton && (
        <ImportButton
          rows={rows}
          verb="Restore"
          noun="certificate"
          isLoading={isRestoring}
          onPress={startRestore}
        />
      )}
    </>
  );
}
