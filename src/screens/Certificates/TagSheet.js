import { formatCount } from '@certleaf/domain';
import { useState } from 'react';

import { TagsField } from '../../components/certificates/TagsField.js';
import { AppText } from '../../components/ui/AppText.js';
import { BottomSheet } from '../../components/ui/BottomSheet.js';
import { Button } from '../../components/ui/Button.js';
import {
  EMPTY_TAG_DRAFT,
  parseTagDraft,
} from '../../domain/certificates/tagDraft.js';
import { listTags } from '../../domain/certificates/tags.js';
import { useCertificateActions } from '../../hooks/actions/useCertificateActions.js';
import { useCertificateViews } from '../../hooks/data/useCertificateViews.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';

/** Mounted while the sheet is open, so each opening starts from the saved tags. */
function TagForm({ tagLists, onSave }) {
  const knownTags = listTags(useCertificateViews());
  const [draft, setDraft] = useState({
    ...EMPTY_TAG_DRAFT,
    newTagText: knownTags.length === 0 ? '' : null,
  });
  const { changes, error } = parseTagDraft(draft, tagLists, knownTags);
  const hasChanges =
    !error && changes.addedTags.length + changes.removedTags.length > 0;

  return (
    <>
      <AppText tone="muted">
        {knownTags.length === 0
          ? 'Group certificates by client or project, then filter the list, Health and reports by tag.'
          : 'Tap a tag to add or remove it. Other tags stay.'}
      </AppText>
      <TagsField
        draft={draft}
        tagLists={tagLists}
        knownTags={knownTags}
        onChange={setDraft}
      />
      <Button
        label="Save tags"
        disabled={!hasChanges}
        onPress={() => onSave(changes)}
      />
    </>
  );
}

export function TagSheet({ isVisible, certificateViews, onSaved, onDismiss }) {
  const { updateCertificates } = useCertificateActions();
  const { showMessage } = useSnackbar();
  const countText = formatCount(certificateViews.length, 'certificate');

  function saveTags(changes) {
    onDismiss();
    onSaved();
    updateCertificates(
      certificateViews.map(({ id }) => id),
      changes,
    );
    showMessage(`Saved the tags of ${countText}`);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={`Tag ${countText}`}
      isPadded
      onDismiss={onDismiss}
    >
      <TagForm
        tagLists={certificateViews.map(({ tags }) => tags)}
        onSave={saveTags}
      />
    </BottomSheet>
  );
}
