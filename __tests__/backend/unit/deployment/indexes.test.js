import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertQueryIsIndexed, INDEX_CONFIG } from '../../support/indexes.js';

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

// The test backend passes every query of every emulator test to
// assertQueryIsIndexed. These cases show that it notices a missing index.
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

test('each collection with a retention period has a TTL policy', () => {
  const collectionGroups = INDEX_CONFIG.fieldOverrides
    .filter(({ fieldPath, ttl }) => fieldPath === 'deleteAt' && ttl)
    .map(({ collectionGroup }) => collectionGroup);

  assert.deepEqual(collectionGroups, [
    'checkJobs',
    'codeQuotas',
    'deliveries',
    'events',
    'messages',
    'rateLimits',
  ]);
});
