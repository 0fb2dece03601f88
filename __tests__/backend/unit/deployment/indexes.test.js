import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertQueryIsIndexed,
  assertWriteHasTtlPolicy,
} from '../../support/indexes.js';

function buildQuery(source, fieldPath, sortFieldPaths = []) {
  return {
    from: [source],
    where: { fieldFilter: { field: { fieldPath }, op: 'EQUAL' } },
    orderBy: sortFieldPaths.map(sortFieldPath => ({
      field: { fieldPath: sortFieldPath },
      direction: 'ASCENDING',
    })),
  };
}

// The test backend passes every query and write of every emulator test to
// these assertions. These cases prove that the assertions can fail.
for (const [description, query] of [
  ['an exempt field', buildQuery({ collectionId: 'certificates' }, 'label')],
  [
    'a collection group',
    buildQuery({ collectionId: 'certificates', allDescendants: true }, 'host'),
  ],
  [
    'one field, sorted by another',
    buildQuery({ collectionId: 'purchases' }, 'kind', ['createdAt']),
  ],
]) {
  test(`a query on ${description} needs an index of its own`, () => {
    assert.throws(() => assertQueryIsIndexed(query), /has no index/);
  });
}

test('a deleteAt in a new collection needs a TTL policy', () => {
  const write = {
    update: { name: 'documents/drafts/draft-1', fields: { deleteAt: {} } },
  };

  assert.throws(
    () => assertWriteHasTtlPolicy(write),
    /no TTL policy for drafts/,
  );
});
