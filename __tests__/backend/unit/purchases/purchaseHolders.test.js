import assert from 'node:assert/strict';
import { test } from 'node:test';

import { grantPurchase } from '@certleaf/domain';

const PURCHASE = { installationIds: ['a', 'b', 'c', 'd', 'e'] };
const EMPTY = { certificateCount: 0 };

/** fieldsById overrides an installation's fields; null omits the installation. */
function buildInstallations(fieldsById) {
  return PURCHASE.installationIds
    .filter(id => fieldsById[id] !== null)
    .map(id => ({
      id,
      certificateCount: 5,
      lastSyncedAt: 100,
      ...fieldsById[id],
    }));
}

for (const [description, fieldsById, expectedId] of [
  ['a deleted installation before an empty one', { b: EMPTY, d: null }, 'd'],
  [
    'an empty one before one that synced earlier',
    { b: { lastSyncedAt: 1 }, d: EMPTY },
    'd',
  ],
  [
    'the empty one that synced first',
    { b: EMPTY, d: { ...EMPTY, lastSyncedAt: 1 } },
    'd',
  ],
  [
    'the one that synced first, whatever its size',
    { c: { certificateCount: 600, lastSyncedAt: 99 } },
    'c',
  ],
  ['one without a lastSyncedAt', { e: { lastSyncedAt: null } }, 'e'],
]) {
  test(`a sixth grant evicts ${description}`, () => {
    const { installationIds } = grantPurchase(
      PURCHASE,
      'f',
      buildInstallations(fieldsById),
    );

    assert.deepEqual(installationIds, [
      ...PURCHASE.installationIds.filter(id => id !== expectedId),
      'f',
    ]);
  });
}

test('a grant to one of five holders evicts nobody', () => {
  assert.deepEqual(grantPurchase(PURCHASE, 'c', []), PURCHASE);
});
