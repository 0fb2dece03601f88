import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  DAY_MS,
  DELIVERY_RETRY_DELAYS_MS,
  MINUTE_MS,
  RUN_INTERVAL_MS,
} from '@certleaf/domain';

import { ADDRESS, setUpChannelBackend } from '../../support/channelBackend.js';
import {
  createFakeLeaf,
  createProbeResult,
  START_MS,
} from '../../support/probeResults.js';

const TAG_BY_NAME = { a: 'Acme', b: 'Acme', c: 'Birch', d: 'Birch' };
const NAMES = Object.keys(TAG_BY_NAME);
const NEW_LEAF = createFakeLeaf({ daysLeft: 300 });

/**
 * Adds a.example.org to d.example.org with one wildcard leaf, addIntervalMs
 * apart. Its first reminder is due 44 hours after START_MS.
 */
async function setUpSharedLeaf(t, addIntervalMs = 0) {
  const backend = await setUpChannelBackend(t);
  const { callFunction, clock, dispatchAfter, mails, prober } = backend;
  const leaf = createFakeLeaf({ daysLeft: 32 });
  const idByName = {};

  function serveLeaf(name, servedLeaf) {
    prober.setResult(
      `${name}.example.org`,
      createProbeResult([servedLeaf], START_MS),
    );
  }

  async function addHost(name, tags = []) {
    serveLeaf(name, leaf);
    const request = { host: `${name}.example.org`, tags };
    idByName[name] = (
      await callFunction('addCertificate', request)
    ).certificate.id;
  }

  /** Checks each of names on its own, and dispatches its alerts. */
  async function checkEach(names, servedLeaf = leaf) {
    for (const name of names) {
      serveLeaf(name, servedLeaf);
      await callFunction('checkNow', { certificateId: idByName[name] });
      await dispatchAfter(2 * MINUTE_MS);
    }
  }

  await backend.buyProduct('slots_20');
  for (const name of NAMES) {
    await addHost(name, [TAG_BY_NAME[name]]);
    clock.advance(addIntervalMs);
  }
  return {
    ...backend,
    leaf,
    addHost,
    checkEach,
    listSubjects: () => mails.map(({ subject }) => subject),
  };
}

/** Like setUpSharedLeaf, after an address has received the first reminder. */
async function setUpRemindedAddress(t) {
  const backend = await setUpSharedLeaf(t);
  await backend.addVerifiedEmail();
  backend.clock.advance(2 * DAY_MS);
  await backend.runChecks();
  await backend.dispatchAfter(MINUTE_MS);
  backend.mails.pop();
  return backend;
}

test('with hosts that are checked in different runs', async t => {
  const backend = await setUpSharedLeaf(t, RUN_INTERVAL_MS);
  await backend.addVerifiedEmail();
  await backend.addWebhook('generic');
  const mailCounts = [];
  for (let runIndex = 0; runIndex < 8; runIndex += 1) {
    await backend.runChecks();
    await backend.dispatchAfter(MINUTE_MS);
    backend.clock.advance(RUN_INTERVAL_MS - MINUTE_MS);
    mailCounts.push(backend.mails.length);
  }

  await t.test('one mail is sent, after the first run with a reminder', () => {
    assert.deepEqual(mailCounts, [0, 0, 0, 0, 1, 1, 1, 1]);
  });

  await t.test('that mail counts every host', () => {
    assert.deepEqual(backend.listSubjects(), [
      'Certleaf: *.example.org expires in 30 days, 4 hosts',
    ]);
  });

  await t.test('the generic webhook gets an event for each host', () => {
    const events = backend.receiver.requests.flatMap(
      ({ body }) => JSON.parse(body).data.events,
    );

    assert.deepEqual(
      events.map(({ host }) => host),
      NAMES.map(name => `${name}.example.org`),
    );
  });
});

test('a channel with a tag counts and lists only its own hosts', async t => {
  const { addVerifiedEmail, checkEach, clock, mails } =
    await setUpSharedLeaf(t);
  await addVerifiedEmail(ADDRESS, { tags: ['Birch'] });
  clock.advance(2 * DAY_MS);

  await checkEach(NAMES);

  assert.deepEqual(
    mails.flatMap(({ text }) => text.match(/\d+ hosts|\w\.example\.org/g)),
    ['2 hosts', 'c.example.org', 'd.example.org'],
  );
});

test('after a message failed, the reminder of the next host is sent', async t => {
  const { addWebhook, checkEach, clock, dispatchAfter, receiver } =
    await setUpSharedLeaf(t);
  await addWebhook('slack', { path: 'unavailable' });
  clock.advance(2 * DAY_MS);
  await checkEach(['a']);
  for (const delayMs of DELIVERY_RETRY_DELAYS_MS) {
    await dispatchAfter(delayMs);
  }

  await checkEach(['b']);

  assert.equal(receiver.requests.length, 5);
});

test('a fault on one more host is sent at once', async t => {
  const { checkEach, leaf, mails } = await setUpRemindedAddress(t);

  await checkEach(['a', 'b'], { ...leaf, findings: ['selfSigned'] });

  assert.equal(mails.length, 2);
});

test('a renewal of one host after another is mailed at its start and its end', async t => {
  const { checkEach, dispatchAfter, listSubjects } =
    await setUpRemindedAddress(t);

  await checkEach(NAMES, NEW_LEAF);
  await dispatchAfter(DAY_MS);

  assert.deepEqual(listSubjects(), [
    'Certleaf: *.example.org: Renewed until Oct 28, 2027, 20:00 UTC, 3 of 4 hosts left',
    'Certleaf: *.example.org: Renewed until Oct 28, 2027, 20:00 UTC, 4 hosts',
  ]);
});

test('the progress of an unfinished renewal is mailed once, a day later', async t => {
  const { checkEach, dispatchAfter, listSubjects } =
    await setUpRemindedAddress(t);
  await checkEach(['a', 'b', 'c'], NEW_LEAF);

  await dispatchAfter(DAY_MS);

  assert.deepEqual(listSubjects().slice(1), [
    'Certleaf: *.example.org: Renewed until Oct 28, 2027, 20:00 UTC, 1 of 4 hosts left',
  ]);
});

test('the next reminder counts the hosts that are left', async t => {
  const { checkEach, dispatchAfter, listSubjects } =
    await setUpRemindedAddress(t);
  await checkEach(['a', 'b', 'c'], NEW_LEAF);
  await dispatchAfter(16 * DAY_MS);

  await checkEach(['d']);

  assert.equal(
    listSubjects().at(-1),
    'Certleaf: *.example.org expires in 14 days, 1 of 4 hosts left',
  );
});

test('the reminders of hosts that are added later share one more mail', async t => {
  const { addHost, dispatchAfter, listSubjects } =
    await setUpRemindedAddress(t);
  for (const name of ['e', 'f']) {
    await addHost(name);
    await dispatchAfter(MINUTE_MS);
  }

  await dispatchAfter(DAY_MS);

  assert.deepEqual(listSubjects(), [
    'Certleaf: *.example.org expires in 30 days, 6 hosts',
  ]);
});
