import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sortRoundRobin } from '@certleaf/domain';

test('sortRoundRobin takes one message per installation in turn, oldest first', () => {
  const messages = ['b5', 'a2', 'c6', 'a1', 'b4', 'a3'].map(id => ({
    id,
    installationId: id[0],
    nextAttemptAt: Number(id[1]),
  }));

  assert.deepEqual(
    sortRoundRobin(messages).map(({ id }) => id),
    ['a1', 'b4', 'c6', 'a2', 'b5', 'a3'],
  );
});
