import { ActionBar, ActionTile } from '../../components/ui/ActionBar.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { TabHeader } from '../../components/ui/TabHeader.js';
import { useProNavigation } from '../../hooks/ui/useProNavigation.js';
import { AutoRenewTile } from './AutoRenewTile.js';

export function SelectionHeader({ selection }) {
  const openProScreen = useProNavigation();
  const { selectedCertificates, hiddenCount, isEveryMatchSelected } = selection;
  const certificateIds = selectedCertificates.map(({ id }) => id);

  return (
    <TabHeader
      title={`${certificateIds.length} selected`}
      subtitle={
        hiddenCount > 0
          ? `Including ${hiddenCount} that your search or filters hide`
          : 'Tap rows to select them'
      }
    >
      <Button
        label={isEveryMatchSelected ? 'Clear' : 'Select all'}
        variant="text"
        isCompact
        onPress={
          isEveryMatchSelected ? selection.selectNone : selection.selectMatches
        }
      />
      <IconButton
        icon="file-pdf-box"
        label="PDF report of the selection"
        disabled={certificateIds.length === 0}
        onPress={() => openProScreen('Report', { certificateIds })}
      />
      <IconButton
        icon="close"
        label="Cancel selection"
        tone="text"
        onPress={selection.endSelection}
      />
    </TabHeader>
  );
}

export function SelectionActions({ selection, rowActions }) {
  const { selectedCertificates, endSelection } = selection;
  const pausedCertificates = selectedCertificates.filter(
    ({ paused }) => paused,
  );
  const activeCertificates = selectedCertificates.filter(
    ({ paused }) => !paused,
  );
  const isEmpty = selectedCertificates.length === 0;

  function setPaused(certificateViews, paused) {
    rowActions.setPaused(certificateViews, paused);
    endSelection();
  }

  return (
    <ActionBar>
      <ActionTile
        label="Pause"
        icon="pause"
        disabled={activeCertificates.length === 0}
        onPress={() => setPaused(activeCertificates, true)}
      />
      {pausedCertificates.length > 0 && (
        <ActionTile
          label="Resume"
          icon="play"
          onPress={() => setPaused(pausedCertificates, false)}
        />
      )}
      <ActionTile
        label="Tags"
        icon="tag-multiple-outline"
        disabled={isEmpty}
        onPress={() => rowActions.editTags(selectedCertificates)}
      />
      <AutoRenewTile
        certificateViews={selectedCertificates}
        onSaved={endSelection}
      />
      <ActionTile
        label="Delete"
        icon="trash-can-outline"
        tone="danger"
        disabled={isEmpty}
        onPress={() => rowActions.requestDeletion(selectedCertificates)}
      />
    </ActionBar>
  );
}
