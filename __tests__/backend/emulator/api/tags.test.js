import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listCertificates, setUpClient } from '../../support/scenarios.js';

/** Imports one certificate per item of tagLists. */
async function setUpTags(tagLists) {
  const { client } = setUpClient();
  const { results } = await client.callFunction('importBatch', {
    entries: tagLists.map((tags, index) => ({ host: `h${index}.test`, tags })),
  });
  const certificateIds = results.map(({ certificate }) => certificate.id);

  return {
    updateAll: changes =>
      client.callFunction('updateCertificates', { certificateIds, ...changes }),
    async getTagLists() {
      const certificates = await listCertificates(client);
      return certificateIds.map(
        certificateId =>
          certificates.find(({ id }) => id === certificateId).tags,
      );
    },
  };
}

test('tags are trimmed, and stored once whatever their case', async () => {
  const { getTagLists } = await setUpTags([[' Acme ', 'ACME', 'EU\nwest']]);

  assert.deepEqual(await getTagLists(), [['Acme', 'EU west']]);
});

test('tags replaces the stored tags', async () => {
  const { updateAll, getTagLists } = await setUpTags([['Acme', 'EU']]);

  await updateAll({ tags: ['Birch'] });

  assert.deepEqual(await getTagLists(), [['Birch']]);
});

test('addedTags and removedTags keep the other tags, also when repeated', async () => {
  const { updateAll, getTagLists } = await setUpTags([
    ['Acme', 'Staging'],
    ['Birch', 'live'],
  ]);
  const changes = { addedTags: ['Live'], removedTags: ['staging'] };

  await updateAll(changes);
  await updateAll(changes);

  assert.deepEqual(await getTagLists(), [
    ['Acme', 'Live'],
    ['Birch', 'live'],
  ]);
});

test('a sixth tag for one certificate changes none', async () => {
  const tagLists = [[], ['a', 'b', 'c', 'd', 'e']];
  const { updateAll, getTagLists } = await setUpTags(tagLists);

  await assert.rejects(updateAll({ addedTags: ['f'] }), {
    reason: 'limitExceeded',
  });

  assert.deepEqual(await getTagLists(), tagLists);
});

for (const [description, tags, reason] of [
  ['six tags', ['a', 'b', 'c', 'd', 'e', 'f'], 'limitExceeded'],
  ['a tag of 31 characters', ['a'.repeat(31)], 'limitExceeded'],
  ['a blank tag', [' '], 'invalidRequest'],
]) {
  test(`a request with ${description} is rejected with ${reason}`, async () => {
    await assert.rejects(setUpTags([tags]), { reason });
  });
}
