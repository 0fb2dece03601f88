import { removeFormatCharacters } from './endpoint.js';

/** Returns the value by which tags are compared. */
export function getTagKey(tag) {
  return tag.toLowerCase();
}

export function hasTag(tags, tag) {
  const tagKey = getTagKey(tag);
  return tags.some(otherTag => getTagKey(otherTag) === tagKey);
}

/** Returns text in NFC, without invisible characters or redundant spaces. */
export function normalizeTag(text) {
  return removeFormatCharacters(text)
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Keeps the first spelling of each tag. */
export function deduplicateTags(tags) {
  const tagByKey = new Map();
  for (const tag of tags) {
    const tagKey = getTagKey(tag);
    tagByKey.set(tagKey, tagByKey.get(tagKey) ?? tag);
  }
  return [...tagByKey.values()];
}

/** Returns tags without removedTags and with addedTags. It is idempotent. */
export function applyTagChanges(tags, { addedTags = [], removedTags = [] }) {
  const keptTags = tags.filter(tag => !hasTag(removedTags, tag));
  return deduplicateTags([...keptTags, ...addedTags]);
}
