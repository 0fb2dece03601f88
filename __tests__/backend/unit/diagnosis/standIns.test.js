import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, afterEach, test } from 'node:test';

import { DAY_MS, FINDINGS, getDaysLeft } from '@certleaf/domain';

import { createDevNetwork } from '../../../../dev/functions/network.js';
import { createDevProber } from '../../../../dev/functions/prober.js';
import {
  resetStandInHosts,
  setStandInHost,
  STAND_IN_HOSTS,
  startStandInServers,
} from '../../../../dev/servers/index.js';
import { startLoopbackServer } from '../../../../dev/servers/loopbackServer.js';
import {
  createChainFactory,
  getChainSpecification,
} from '../../../../dev/servers/standInChains.js';
import { createProber } from '../../../../functions/adapters/tls/index.js';
import { assertFailure, assertOk } from './support/assertions.js';
import {
  createAuthority,
  createChain,
  getTimeInDays,
  HOST,
  intermediate,
  root,
} from './support/chains.js';
import { createRecord, serveChain, SHORT_TIMEOUT_MS } from './support/probe.js';

const TIMEOUT_HOST = 'timeout.northwind-traders.example.com';
const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'certleaf-'));
process.env.DEV_STAND_IN_DIRECTORY = directory;
const servers = await startStandInServers();
const network = createDevNetwork({});
const defaultProber = createDevProber(network);

afterEach(resetStandInHosts);
after(async () => {
  await servers.stop();
  fs.rmSync(directory, { recursive: true });
});

function probeHost(
  host,
  { port = 443, nowMs = Date.now(), prober = defaultProber } = {},
) {
  return prober.probeEndpoint(createRecord({ host, port }), nowMs);
}

function writeFile(fileName, text) {
  const filePath = path.join(directory, fileName);
  fs.writeFileSync(filePath, text);
  return filePath;
}

test('the named stand-ins cover every finding', async () => {
  const probeResults = await Promise.all(
    STAND_IN_HOSTS.filter(({ host }) => host !== TIMEOUT_HOST).map(
      ({ host, port }) => probeHost(host, { port }),
    ),
  );

  assert.deepEqual(
    new Set(probeResults.flatMap(probeResult => probeResult.findings)),
    new Set(FINDINGS),
  );
});

test('a named stand-in also answers under its short name', async () => {
  const { findings } = await probeHost('expired.example.com');

  assert.deepEqual(findings, ['expired']);
});

test('the timeout stand-in times out', async () => {
  const prober = createProber(network, { timeoutMs: SHORT_TIMEOUT_MS });

  assertFailure(await probeHost(TIMEOUT_HOST, { prober }), 'timeout');
});

test('the stand-in named host answers on port 8443 only', async () => {
  assertOk(await probeHost('host', { port: 8443 }));
  assertFailure(await probeHost('host', { port: 443 }), 'connection');
});

for (const host of ['example.com', 'a.example.net', 'a.b.example.org']) {
  test(`${host} is valid by default`, async () => {
    assertOk(await probeHost(host));
  });
}

test('other names do not resolve without DEV_PUBLIC_DNS', async () => {
  assertFailure(await probeHost('certleaf.test'), 'dns');
});

test('a scenario sets dates relative to its nowMs', async () => {
  const nowMs = getTimeInDays(400);
  setStandInHost(HOST, { nowMs, daysLeft: 5, lifetimeDays: 45 });

  const { servedLeaf, findings } = await probeHost(HOST, { nowMs });

  assert.deepEqual(findings, []);
  assert.equal(getDaysLeft(servedLeaf.notAfter, nowMs), 5);
  assert.equal(servedLeaf.notAfter - servedLeaf.notBefore, 45 * DAY_MS);
});

test('a host serves the same certificate after a failure', async () => {
  const firstResult = await probeHost(HOST);
  setStandInHost(HOST, { failure: 'handshake' });
  assertFailure(await probeHost(HOST), 'handshake');

  resetStandInHosts();

  assert.deepEqual(await probeHost(HOST), firstResult);
});

test('a certificate directory gives a later start the same chain', () => {
  function startAndGetPems() {
    const { createdAt, getChain, getRoot } = createChainFactory(
      path.join(directory, 'certificates'),
    );
    const chain = getChain(getChainSpecification(HOST, {}, createdAt));
    return [...chain, getRoot('trusted')].map(({ pem }) => pem);
  }

  assert.deepEqual(startAndGetPems(), startAndGetPems());
});

for (const host of ['own.test', '203.0.113.99']) {
  test(`DEV_HOSTS_FILE and DEV_CA_FILE point ${host} at another server`, async t => {
    const server = await startLoopbackServer(
      serveChain(createChain([intermediate], { sans: [host] })),
    );
    t.after(server.stop);
    const prober = createProber(
      createDevNetwork({
        DEV_HOSTS_FILE: writeFile('hosts.json', `{"${host}": ["127.0.0.1"]}`),
        DEV_CA_FILE: writeFile('roots.pem', createAuthority().pem + root.pem),
      }),
    );

    assertOk(await probeHost(host, { port: server.port, prober }));
  });
}

test('DEV_HOSTS_FILE allows no private address outside loopback', () => {
  const { isAllowedAddress } = createDevNetwork({
    DEV_HOSTS_FILE: writeFile('hosts.json', '{"own.test": ["10.0.0.1"]}'),
  });

  assert.equal(isAllowedAddress('10.0.0.1'), false);
});
