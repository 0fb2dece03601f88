import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertNoData,
  getInstallation,
  setUpCertificate,
} from '../../support/scenarios.js';

const INVALID_CODE_ERROR = { reason: 'invalidRecoveryCode' };

async function setUpCode() {
  const { backend, client: source } = await setUpCertificate();
  const { recoveryCode } = await source.callFunction('createRecoveryCode');
  const target = backend.createClient();
  const enterCode = text =>
    target.callFunction('transferInstallation', { recoveryCode: text });
  return { backend, source, target, recoveryCode, enterCode };
}

test('a code is eight groups of four Crockford characters', async () => {
  const { recoveryCode } = await setUpCode();

  assert.match(recoveryCode, /^([0-9A-HJKMNP-TV-Z]{4}(-|$)){8}$/);
});

test('a code is neither stored nor logged', async () => {
  const { backend, recoveryCode, enterCode } = await setUpCode();

  await enterCode(recoveryCode);

  const querySnapshots = await Promise.all(
    (await backend.firestore.listCollections()).map(collection =>
      collection.get(),
    ),
  );
  const storedText = JSON.stringify([
    querySnapshots.flatMap(({ docs }) => docs.map(document => document.data())),
    backend.logger.entries,
  ]);
  assert.doesNotMatch(
    storedText,
    new RegExp(recoveryCode.replaceAll('-', '-?'), 'i'),
  );
});

test('the installation says when its code was created', async () => {
  const { backend, source } = await setUpCode();

  const { recoveryCodeCreatedAt } = await getInstallation(source);

  assert.equal(recoveryCodeCreatedAt, backend.clock.getNowMs());
});

test('a code is accepted in lower case and with other spacing', async () => {
  const { recoveryCode, enterCode } = await setUpCode();

  const { installation } = await enterCode(
    ` ${recoveryCode.toLowerCase().replaceAll('-', ' \n')}`,
  );

  assert.equal(installation.certificateCount, 1);
});

for (const text of ['', 'null', '7KQ2-M9XD-4HTB-W6RC-P3VN-8FJ5-ZA1E-Y0GS']) {
  test(`the guess "${text}" is rejected and creates no record`, async () => {
    const { backend, target, enterCode } = await setUpCode();

    await assert.rejects(enterCode(text), INVALID_CODE_ERROR);

    await assertNoData(backend, target);
  });
}

test('after ten guesses in a minute, even the right code is rejected', async () => {
  const { recoveryCode, enterCode } = await setUpCode();
  for (let guessIndex = 0; guessIndex < 10; guessIndex += 1) {
    await assert.rejects(enterCode(String(guessIndex)), INVALID_CODE_ERROR);
  }

  await assert.rejects(enterCode(recoveryCode), { reason: 'rateLimited' });
});

test('a new code replaces the previous one', async () => {
  const { source, recoveryCode, enterCode } = await setUpCode();

  await source.callFunction('createRecoveryCode');

  await assert.rejects(enterCode(recoveryCode), INVALID_CODE_ERROR);
});

test('a code does not open the record that follows deleteCloudData', async () => {
  const { source, recoveryCode, enterCode } = await setUpCode();

  await source.callFunction('deleteCloudData');
  await source.callFunction('addCertificate', { host: 'example.net' });

  await assert.rejects(enterCode(recoveryCode), INVALID_CODE_ERROR);
});
