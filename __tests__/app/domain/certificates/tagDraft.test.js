import {
  countTagged,
  EMPTY_TAG_DRAFT,
  parseTagDraft,
  toggleTag,
} from '../../../../src/domain/certificates/tagDraft.js';

test.each([
  ['no certificate', [[], []], [2, 0, 2]],
  ['one of two certificates', [['acme'], []], [2, 0, 1]],
  ['both certificates', [['Acme'], ['ACME']], [0, 2, 0]],
])('three toggles cycle a tag of %s', (_, tagLists, expectedCounts) => {
  let draft = EMPTY_TAG_DRAFT;

  const counts = expectedCounts.map(() => {
    draft = toggleTag(draft, tagLists, 'Acme');
    return countTagged(draft, tagLists, 'Acme');
  });

  expect(counts).toEqual(expectedCounts);
});

test.each([
  [' Birch  Dental ', ['Birch Dental']],
  ['acme', ['Acme']],
  ['  ', []],
])('the typed text %j adds %j', (newTagText, expected) => {
  const draft = { ...EMPTY_TAG_DRAFT, newTagText };

  const { changes } = parseTagDraft(draft, [[]], ['Acme']);

  expect(changes.addedTags).toEqual(expected);
});

test('a typed tag of 31 characters is an error', () => {
  const draft = { ...EMPTY_TAG_DRAFT, newTagText: 'a'.repeat(31) };

  expect(parseTagDraft(draft, [[]], [])).toEqual({
    error: 'Use at most 30 characters.',
  });
});

test('a removed tag does not count toward the limit', () => {
  const draft = { ...EMPTY_TAG_DRAFT, addedTags: ['f'], removedTags: ['a'] };

  const { error } = parseTagDraft(draft, [['a', 'b', 'c', 'd', 'e']], []);

  expect(error).toBeUndefined();
});
