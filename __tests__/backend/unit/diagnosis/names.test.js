import assert from 'node:assert/strict';
import { test } from 'node:test';
import tls from 'node:tls';

import { getSanMatch, parseEndpoint } from '@certleaf/domain';

import { getServerCredentials } from '../../../../dev/servers/certificates.js';
import {
  assertFailure,
  assertOk,
  assertVerdict,
} from './support/assertions.js';
import {
  createChain,
  createLeaf,
  HOST,
  intermediate,
  validChain,
} from './support/chains.js';
import { probeChain } from './support/probe.js';

for (const [host, san, expected] of [
  ['a.example.com', 'a.example.com', 'exact'],
  ['a.example.com', 'A.Example.COM', 'exact'],
  ['a.example.com', '*.example.com', 'wildcard'],
  ['a.b.example.com', '*.example.com', null],
  ['example.com', '*.example.com', null],
  ['example.com', '*.com', null],
  ['a.b.example.com', 'a.*.example.com', null],
  ['a.b.example.com', '*.*.example.com', null],
  ['203.0.113.1', '*.0.113.1', null],
]) {
  test(`getSanMatch of ${host} and ${san} is ${expected}`, () => {
    assert.equal(getSanMatch(host, san), expected);
  });
}

for (const [description, host, san] of [
  ['a wildcard', 'y.a.com', '*.a.com'],
  ['an uppercase SAN', HOST, 'WWW.EXAMPLE.COM'],
  ['punycode', parseEndpoint('bücher.example').host, 'xn--bcher-kva.example'],
  ['an underscore', 'a_b.example.com', 'a_b.example.com'],
  ['an IPv4 SAN', '203.0.113.1', '203.0.113.1'],
  ['an IPv6 SAN', '2001:db8::a', '2001:0DB8:0:0:0:0:0:A'],
]) {
  test(`a host that matches through ${description} is ok`, async t => {
    const chain = createChain([intermediate], { sans: [san] });

    assertOk(await probeChain(t, chain, { host }));
  });
}

for (const [description, host, sans] of [
  ['a CN with no SAN', HOST, []],
  ['a CN beside other SANs', HOST, ['other.example.com']],
  ['a partial wildcard', 'foo.a.com', ['f*.a.com']],
  ['a wildcard two labels up', 'x.y.a.com', ['*.a.com']],
  ['a SAN that imitates a list', HOST, [`a.com, DNS:${HOST}`]],
  ['a SAN with a NUL character', HOST, [`${HOST}\0.a.com`]],
  ['a URI SAN', HOST, [{ uniformResourceIdentifier: `a:b, DNS:${HOST}` }]],
  ['an IP address in a DNS SAN', '203.0.113.1', [{ dNSName: '203.0.113.1' }]],
]) {
  test(`${description} is a hostnameMismatch`, async t => {
    const chain = createChain([intermediate], { subject: { CN: host }, sans });

    assertVerdict(await probeChain(t, chain, { host }), {
      status: 'invalid',
      failureReason: 'hostnameMismatch',
      findings: ['hostnameMismatch'],
    });
  });
}

test('SANs with special characters keep their text', async t => {
  const sans = [HOST, 'a, b', '"quoted"', 'back\\slash', "<b>it's</b>"];

  const { servedLeaf } = await probeChain(
    t,
    createChain([intermediate], { sans }),
  );

  assert.deepEqual(servedLeaf.sans, sans);
});

test('a server that selects by SNI serves the certificate of the host', async t => {
  const context = tls.createSecureContext(getServerCredentials(validChain));
  const SNICallback = (serverName, callback) =>
    callback(null, serverName === HOST ? context : null);
  const defaultChain = [createLeaf({ sans: ['default.example.net'] })];

  assertOk(
    await probeChain(t, defaultChain, { serverOptions: { SNICallback } }),
  );
});

const REJECT_SNI = {
  SNICallback: (serverName, callback) =>
    callback(new Error(`unknown name ${serverName}`)),
};

test('a server that rejects the SNI name fails the handshake', async t => {
  const probeResult = await probeChain(t, validChain, {
    serverOptions: REJECT_SNI,
  });

  assertFailure(probeResult, 'handshake');
});

test('no SNI is sent for an IP address', async t => {
  const host = '203.0.113.1';
  const chain = createChain([intermediate], { sans: [host] });

  assertOk(await probeChain(t, chain, { host, serverOptions: REJECT_SNI }));
});
