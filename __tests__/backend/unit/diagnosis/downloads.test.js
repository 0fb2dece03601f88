import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';

import { LIMITS } from '@certleaf/domain';

import { createCrl } from '../../../../dev/servers/certificateRevocationList.js';
import { createConnectionLimiter } from '../../../../functions/adapters/tls/connectionLimiter.js';
import { downloadBody } from '../../../../functions/adapters/tls/downloads/downloadBody.js';
import { TRAFFIC_LIMITS } from '../../../../functions/adapters/tls/trafficLimits.js';
import { createChain, getTimeInDays, intermediate } from './support/chains.js';
import {
  createRecord,
  mockDeadlines,
  serveChain,
  startProber,
} from './support/probe.js';
import { getUrl, startRepository } from './support/repository.js';

const PRIVATE_URL = 'http://10.0.0.1/crl';
const crl = createCrl({ issuer: intermediate });
const serveCrlChain = serveChain(
  createChain([intermediate], { crlUrls: [getUrl('crl')] }),
);

const redirectTo = location => response =>
  response.writeHead(302, { location }).end();

async function startWithResources(t, resources) {
  const repository = await startRepository(t, resources);
  const setup = await startProber(t, [serveCrlChain], { repository });
  const check = {
    network: setup.network,
    timeoutMs: LIMITS.checkTimeoutMs,
    acquireSlot: createConnectionLimiter(TRAFFIC_LIMITS),
    waitForDnsTurn: () => {},
  };
  async function downloadUrl(url, maxByteCount = 1024) {
    const request = { url, maxByteCount, readBody: buffer };
    return (await downloadBody(request, check)).value;
  }
  return { ...setup, repository, downloadUrl };
}

test('a download follows a redirect', async t => {
  const { downloadUrl } = await startWithResources(t, {
    old: redirectTo('/crl'),
    crl,
  });

  assert.deepEqual(await downloadUrl(getUrl('old')), crl);
});

for (const [description, url, expectedSocketCount] of [
  ['a private address', PRIVATE_URL, 0],
  ['a redirect to a private address', getUrl('private'), 1],
  ['a redirect to another scheme', getUrl('ftp'), 1],
  ['a redirect loop', getUrl('loop'), 4],
]) {
  test(`a download stops at ${description}`, async t => {
    const { downloadUrl, sockets } = await startWithResources(t, {
      private: redirectTo(PRIVATE_URL),
      ftp: redirectTo('ftp://pki.example.com/crl'),
      loop: redirectTo('/loop'),
    });

    await assert.rejects(downloadUrl(url));

    assert.equal(sockets.length, expectedSocketCount);
  });
}

for (const [description, sendResponse] of Object.entries({
  'an endless body': response => response.write(Buffer.alloc(2048)),
  'a declared length': response =>
    response.writeHead(200, { 'content-length': 2048 }).write('0'),
})) {
  test(`a download stops at ${description} over its limit`, async t => {
    const { downloadUrl } = await startWithResources(t, { crl: sendResponse });

    await assert.rejects(downloadUrl(getUrl('crl')), /maxByteCount/);
  });
}

test('large bodies that are requested together all arrive whole', async t => {
  const body = Buffer.alloc(3 * 1024 * 1024, 'abcdefg');
  const { downloadUrl } = await startWithResources(t, { body });

  const bodies = await Promise.all(
    [1, 2, 3].map(() => downloadUrl(getUrl('body'), body.length)),
  );

  assert.ok(bodies.every(downloadedBody => downloadedBody.equals(body)));
});

for (const [trigger, waitMs] of [
  ['add', 3000],
  ['schedule', LIMITS.checkTimeoutMs],
]) {
  test(`with trigger ${trigger}, a silent CRL server holds a check for ${waitMs} ms`, async t => {
    const { checkHost } = await startWithResources(t, {
      crl: () => t.mock.timers.tick(waitMs),
    });
    mockDeadlines(t);

    const { status, revocationStatus } = (await checkHost({ trigger }))
      .certificate;
    // Ends the download, whose mocked timer would otherwise outlive this test.
    t.mock.timers.tick(LIMITS.checkTimeoutMs);

    assert.deepEqual([status, revocationStatus], ['ok', 'unknown']);
  });
}

for (const [description, resources] of [
  ['a CRL', { crl }],
  ['a failing URL', {}],
]) {
  test(`the checks of a job request ${description} once`, async t => {
    const { prober, repository } = await startWithResources(t, resources);
    const probeHost = () => prober.probeEndpoint(createRecord(), Date.now());

    await Promise.all([probeHost(), probeHost()]);
    await probeHost();

    assert.deepEqual(repository.requestedNames, ['crl']);
  });
}

for (const [description, options] of [
  ['Check now', { trigger: 'checkNow' }],
  ['the next run', { nowMs: getTimeInDays(0.25) }],
]) {
  test(`${description} downloads the CRL again`, async t => {
    const { checkHost, repository } = await startWithResources(t, { crl });
    await checkHost();

    await checkHost(options);

    assert.deepEqual(repository.requestedNames, ['crl', 'crl']);
  });
}
