import { deduplicateTags, getTagKey } from '@certleaf/domain';

import { memoizeByObject } from '../memoize.js';

/** Returns the distinct tags of certificates in alphabetical order. */
export const listTags = memoizeByObject(certificates =>
  deduplicateTags(certificates.flatMap(({ tags }) => tags)).sort(
    (first, second) => first.localeCompare(second),
  ),
);

/** Returns tag as tags spell it, or null if they lack it or tag is null. */
export function findTag(tags, tag) {
  const tagKey = tag === null ? null : getTagKey(tag);
  return tags.find(otherTag => getTagKey(otherTag) === tagKey) ?? null;
}

/** Returns "Acme, staging". It omits the label: a Client column fills both. */
export function formatTags({ label, tags = [] }) {
  return tags.filter(tag => tag !== label).join(', ');
}
