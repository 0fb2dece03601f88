import { ActionBar, ActionTile } from '../../components/ui/ActionBar.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { TabHeader } from '../../components/ui/TabHeader.js';
import { useProNavigation } from '../../hooks/ui/useProNavigation.js';
import { AutoRenewTile } from './AutoRenewTile.js';

export function SelectionHeader({ selection }) {
  const openProScreen = useProNavigation();
  const { selectedViews, hiddenCount, isEveryMatchSelected } = selection;
  const certificateIds = selectedViews.map(({ id }) => id);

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
  const { selectedViews, endSelection } = selection;
  const pausedViews = selectedViews.filter(({ paused }) => paused);
  const activeViews = selectedViews.filter(({ paused }) => !paused);
  const isEmpty = selectedViews.length === 0;

  function setPaused(certificateViews, paused) {
    rowActions.setPaused(certificateViews, paused);
    endSelection();
  }

  return (
    <ActionBar>
      <ActionTile
        label="Pause"
        icon="pause"
        disabled={activeViews.length === 0}
        onPress={() => setPaused(activeViews, true)}
      />
      {pausedViews.length > 0 && (
        <ActionTile
          label="Resume"
          icon="play"
          onPress={() => setPaused(pausedViews, false)}
        />
      )}
      <ActionTile
        label="Tags"
        icon="tag-multiple-outline"
        disabled={isEmpty}
        onPress={() => rowActions.editTags(selectedViews)}
      />
      <AutoRenewTile certificateViews={selectedViews} onSaved={endSelection} />
      <ActionTile
        label="Delete"
        icon="trash-can-outline"
        tone="danger"
        disabled={isEmpty}
        onPress={() => rowActions.requestDeletion(selectedViews)}
      />
    </ActionBar>
  );
}
