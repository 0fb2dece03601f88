import { formatCount } from '@certleaf/domain';
import { useLayoutEffect, useState } from 'react';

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

export function TagSheet({ isVisible, certificateViews, onSaved, onDismiss }) {
  const { updateCertificates } = useCertificateActions();
  const { showMessage } = useSnackbar();
  const knownTags = listTags(useCertificateViews());
  const hasKnownTags = knownTags.length > 0;
  const [draft, setDraft] = useState(EMPTY_TAG_DRAFT);
  const tagLists = certificateViews.map(({ tags }) => tags);
  const { changes, error } = parseTagDraft(draft, tagLists, knownTags);
  const hasChanges =
    !error && changes.addedTags.length + changes.removedTags.length > 0;
  const countText = formatCount(certificateViews.length, 'certificate');

  // Each opening starts from the saved tags.
  useLayoutEffect(() => {
    if (isVisible) {
      setDraft({ ...EMPTY_TAG_DRAFT, newTagText: hasKnownTags ? null : '' });
    }
  }, [hasKnownTags, isVisible]);

  function saveTags() {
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
      footer={
        <Button label="Save tags" disabled={!hasChanges} onPress={saveTags} />
      }
      isPadded
      onDismiss={onDismiss}
    >
      <AppText tone="muted">
        {hasKnownTags
          ? 'Tap a tag to add or remove it. Other tags stay.'
          : 'Group certificates by client or project, then filter the list, Health and reports by tag.'}
      </AppText>
      <TagsField
        draft={draft}
        tagLists={tagLists}
        knownTags={knownTags}
        onChange={setDraft}
      />
    </BottomSheet>
  );
}
