import {
  applyTagChanges,
  channelNameSchema,
  deduplicateTags,
} from '@certleaf/domain';
import { useState } from 'react';

import {
  EMPTY_TAG_DRAFT,
  parseTagDraft,
} from '../../domain/certificates/tagDraft.js';
import { listTags } from '../../domain/certificates/tags.js';
import { describeScope } from '../../domain/channels/channelText.js';
import { hasSameItems } from '../../domain/equality.js';
import { useCertificateViews } from '../data/useCertificateViews.js';

/**
 * Holds the name and tags in the form of channel, which is null when it is new.
 * changes has those that are valid and differ from the saved ones.
 */
export function useChannelOptions(channel) {
  const certificateViews = useCertificateViews();
  const savedName = channel?.name ?? null;
  const savedTags = channel?.tags ?? [];
  const [nameText, setNameText] = useState(savedName ?? '');
  const [tagDraft, setTagDraft] = useState(EMPTY_TAG_DRAFT);

  const knownTags = deduplicateTags([
    ...listTags(certificateViews),
    ...savedTags,
  ]);
  const { data: name = savedName, error: nameError } =
    channelNameSchema.safeParse(nameText);
  const { changes: tagChanges = {}, error: tagError } = parseTagDraft(
    tagDraft,
    [savedTags],
    knownTags,
  );
  const tags = applyTagChanges(savedTags, tagChanges);
  const changes = {
    ...(name !== savedName && { name }),
    ...(!hasSameItems(tags, savedTags) && { tags }),
  };
  const isValid = !nameError && !tagError;

  return {
    nameText,
    setNameText,
    nameError: nameError?.issues[0].message,
    tagDraft,
    setTagDraft,
    savedTags,
    knownTags,
    scope: tagError ? null : describeScope(tags, certificateViews),
    changes,
    hasChanges: !isValid || Object.keys(changes).length > 0,
    isValid,
  };
}
