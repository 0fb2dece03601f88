import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import tls from 'node:tls';

import { resetConnection } from '../../../../dev/servers/connectionHandlers.js';
import {
  assertFailure,
  assertOk,
  assertUntrusted,
} from './support/assertions.js';
import {
  createAuthority,
  createChain,
  intermediate,
  leaf,
  root,
  validChain,
} from './support/chains.js';
import {
  createRecord,
  probeChain,
  probeServers,
  serveChain,
  startProber,
} from './support/probe.js';

const unusedAuthority = createAuthority({ subject: { CN: 'Extra' } });

function spyOnLeakingCall(t) {
  return t.mock.method(tls.TLSSocket.prototype, 'getPeerX509Certificate').mock;
}

for (const [description, chain] of [
  ['a valid chain', [...validChain, root, unusedAuthority]],
  ['an incomplete chain', [leaf, unusedAuthority]],
]) {
  test(`a certificate beside ${description} is listed as unused`, async t => {
    const { servedLeaf } = await probeChain(t, chain);

    assert.deepEqual(
      servedLeaf.unusedCertificates.map(item => item.name),
      ['Extra'],
    );
  });
}

test('Check now notices that an unused certificate was removed', async t => {
  let chain = [...validChain, unusedAuthority];
  const { checkHost } = await startProber(t, [
    socket => serveChain(chain)(socket),
  ]);
  await checkHost();
  chain = validChain;

  const { snapshots } = await checkHost({ trigger: 'checkNow' });

  assert.deepEqual(snapshots[0].unusedCertificates, []);
});

test('a scheduled check of an unchanged chain keeps its snapshot without a leak', async t => {
  const { checkHost } = await startProber(t, [
    serveChain([...validChain, unusedAuthority]),
  ]);
  await checkHost();
  const leakingCall = spyOnLeakingCall(t);

  const { snapshots } = await checkHost();

  assert.deepEqual([snapshots, leakingCall.callCount()], [[], 0]);
});

test('a process stops leaking at maxLeakedByteCount', async t => {
  const { checkHost } = await startProber(t, [serveChain(validChain)], {
    maxLeakedByteCount: 1,
  });
  const leakingCall = spyOnLeakingCall(t);

  await checkHost({ trigger: 'checkNow' });
  await checkHost({ trigger: 'checkNow' });

  assert.equal(leakingCall.callCount(), 1);
});

describe('past maxLeakedByteCount', () => {
  const options = { maxLeakedByteCount: 0 };
  const issuer = createAuthority({ issuer: intermediate });
  const [issuedLeaf] = createChain([issuer, intermediate]);

  test('a chain that is out of order is ok, with its unused certificate', async t => {
    const chain = [issuedLeaf, unusedAuthority, intermediate, issuer];

    const probeResult = await probeChain(t, chain, options);

    assertOk(probeResult);
    assert.equal(probeResult.servedLeaf.unusedCertificates[0].name, 'Extra');
  });

  test('more chains than one child process takes are all judged', async t => {
    const { prober } = await startProber(t, [serveChain([leaf])], options);

    const probeResults = await Promise.all(
      Array.from({ length: 40 }, () =>
        prober.probeEndpoint(createRecord(), Date.now()),
      ),
    );

    probeResults.forEach(probeResult =>
      assertUntrusted(probeResult, ['incompleteChain']),
    );
  });

  test('a reset of the connection of the child process is a failure', async t => {
    const handleConnection = t.mock.fn(resetConnection, serveChain([leaf]), {
      times: 1,
    });

    assertFailure(
      await probeServers(t, [handleConnection], options),
      'handshake',
    );
  });
});
