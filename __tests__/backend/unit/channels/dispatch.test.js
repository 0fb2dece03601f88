import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS, selectDueMessages } from '@certleaf/domain';

const NOW_MS = 10;

/** The id "a2" is a message of installation "a" whose nextAttemptAt is 2. */
function createMessage(id, fields) {
  return {
    id,
    installationId: id[0],
    channelKind: 'webhook',
    nextAttemptAt: Number(id[1]),
    ...fields,
  };
}

function selectWebhookIds(messages, maxCount) {
  return selectDueMessages(
    messages,
    { channelKind: 'webhook', maxCount },
    NOW_MS,
  ).map(({ id }) => id);
}

test('selectDueMessages takes one per installation in turn, oldest first', () => {
  const messages = ['b5', 'a2', 'c6', 'a1', 'b4', 'a3'].map(id =>
    createMessage(id),
  );

  assert.deepEqual(selectWebhookIds(messages, 5), [
    'a1',
    'b4',
    'c6',
    'a2',
    'b5',
  ]);
});

test('selectDueMessages does not count another channel kind toward maxCount', () => {
  const messages = [
    createMessage('a1', { channelKind: 'email' }),
    createMessage('b2'),
  ];

  assert.deepEqual(selectWebhookIds(messages, 1), ['b2']);
});

test('selectDueMessages omits a message that is due in a minute', () => {
  const messages = [createMessage('a1', { nextAttemptAt: NOW_MS + MINUTE_MS })];

  assert.deepEqual(selectWebhookIds(messages, 1), []);
});
