import {
  applyTagChanges,
  deduplicateTags,
  formatCount,
  hasTag,
  LIMITS,
  tagSchema,
} from '@certleaf/domain';

import { findTag } from './tags.js';

/**
 * The unsaved changes to the tags of one or more certificates. newTagText is
 * the text of the field for a new tag, or null while that field is closed.
 */
export const EMPTY_TAG_DRAFT = {
  addedTags: [],
  removedTags: [],
  newTagText: null,
};

/** Returns how many of tagLists, one per certificate, have tag after draft. */
export function countTagged(draft, tagLists, tag) {
  if (hasTag(draft.addedTags, tag)) {
    return tagLists.length;
  }
  return hasTag(draft.removedTags, tag)
    ? 0
    : tagLists.filter(tags => hasTag(tags, tag)).length;
}

function revertTag(draft, tag) {
  const omitTag = tags => applyTagChanges(tags, { removedTags: [tag] });
  return {
    ...draft,
    addedTags: omitTag(draft.addedTags),
    removedTags: omitTag(draft.removedTags),
  };
}

function addTag(draft, tag) {
  return {
    ...revertTag(draft, tag),
    addedTags: deduplicateTags([...draft.addedTags, tag]),
  };
}

/** Steps tag from some certificates to all, to none, and back to some. */
export function toggleTag(draft, tagLists, tag) {
  const savedCount = countTagged(EMPTY_TAG_DRAFT, tagLists, tag);
  const revertedDraft = revertTag(draft, tag);
  if (hasTag(draft.removedTags, tag)) {
    return revertedDraft;
  }
  if (countTagged(draft, tagLists, tag) < tagLists.length) {
    return addTag(draft, tag);
  }
  return savedCount === 0
    ? revertedDraft
    : { ...revertedDraft, removedTags: [...draft.removedTags, tag] };
}

function getLimitError(draft, tagLists) {
  const overLimitCount = tagLists.filter(
    tags =>
      tags.length + draft.addedTags.length > LIMITS.maxTagCount &&
      applyTagChanges(tags, draft).length > LIMITS.maxTagCount,
  ).length;
  if (overLimitCount === 0) {
    return null;
  }
  return tagLists.length === 1
    ? `Choose at most ${LIMITS.maxTagCount} tags.`
    : `${formatCount(overLimitCount, 'certificate')} would have more than ${LIMITS.maxTagCount} tags.`;
}

/**
 * Returns {changes: {addedTags, removedTags}} or {error}. A typed tag counts as
 * added, in the spelling that knownTags have for it.
 */
export function parseTagDraft(draft, tagLists, knownTags) {
  let completeDraft = draft;
  if (draft.newTagText?.trim()) {
    const { data: tag, error } = tagSchema.safeParse(draft.newTagText);
    if (error) {
      return { error: error.issues[0].message };
    }
    completeDraft = addTag(draft, findTag(knownTags, tag) ?? tag);
  }
  const { addedTags, removedTags } = completeDraft;
  const error = getLimitError(completeDraft, tagLists);
  return error ? { error } : { changes: { addedTags, removedTags } };
}
