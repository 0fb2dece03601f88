import assert from 'node:assert/strict';
import { Duplex } from 'node:stream';
import { test } from 'node:test';

import {
  discardInput,
  resetConnection,
  serveHttp,
} from '../../../../dev/servers/connectionHandlers.js';
import { assertFailure, assertOk } from './support/assertions.js';
import {
  createChain,
  intermediate,
  leaf,
  validChain,
} from './support/chains.js';
import { serveWithoutSecureRenegotiation } from './support/legacyServer.js';
import {
  createRecord,
  probeChain,
  probeServers,
  serveChain,
  SHORT_TIMEOUT_MS,
  startProber,
} from './support/probe.js';

const ENDPOINT = createRecord();

for (const [version, findings] of [
  ['TLSv1', ['legacyTls']],
  ['TLSv1.1', ['legacyTls']],
  ['TLSv1.2', []],
  ['TLSv1.3', []],
]) {
  const probeVersion = (t, options) =>
    probeChain(t, validChain, {
      serverOptions: { minVersion: version, maxVersion: version, ...options },
    });

  test(`a server with only ${version} is read`, async t => {
    const probeResult = await probeVersion(t);

    assertOk(probeResult, findings);
    assert.equal(probeResult.servedLeaf.tlsVersion, version);
  });

  test(`a ${version} server that requires a client certificate is read`, async t => {
    const probeResult = await probeVersion(t, {
      requestCert: true,
      rejectUnauthorized: true,
    });

    assertOk(probeResult, [...findings, 'clientCertificateRequired']);
    assert.equal(probeResult.servedLeaf.sha256, leaf.sha256);
  });

  test(`an optional client certificate on ${version} is no finding`, async t => {
    const probeResult = await probeVersion(t, {
      requestCert: true,
      rejectUnauthorized: false,
    });

    assertOk(probeResult, findings);
  });
}

test('a server without secure renegotiation is read', async t => {
  const chain = createChain([intermediate], {
    key: { type: 'rsa', modulusLength: 2048 },
  });

  assertOk(await probeServers(t, [serveWithoutSecureRenegotiation(chain)]));
});

/** Sends its TLS 1.2 certificate, then resets on the client's answer. */
function resetAfterCertificate(socket) {
  const serverSide = new Duplex({
    read() {},
    write: (chunk, _encoding, callback) => socket.write(chunk, callback),
  });
  serveChain(validChain, { maxVersion: 'TLSv1.2' })(serverSide);
  socket.once('close', () => serverSide.destroy());
  socket.once('data', clientHello => {
    serverSide.push(clientHello);
    resetConnection(socket);
  });
}

const FATAL_ALERT_RECORD = Buffer.from([21, 3, 3, 0, 2, 2, 40]);

for (const [description, handleConnection, findings] of [
  ['plain HTTP', serveHttp, ['nonTlsResponse']],
  [
    'an SSH banner',
    socket => socket.write('SSH-2.0-Test\r\n'),
    ['nonTlsResponse'],
  ],
  ['a reset on accept', socket => socket.resetAndDestroy(), []],
  ['a reset in the handshake', resetConnection, []],
  ['a reset after the certificate', resetAfterCertificate, []],
  ['a close without an answer', socket => socket.end(), []],
  ['a fatal alert', socket => socket.write(FATAL_ALERT_RECORD), []],
]) {
  test(`${description} fails the handshake`, async t => {
    assertFailure(
      await probeServers(t, [handleConnection]),
      'handshake',
      findings,
    );
  });
}

test('a closed port fails the connection', async t => {
  assertFailure(await probeServers(t, [null]), 'connection');
});

/** Sends the header of a 16 KB handshake record and nothing else. */
function sendPartialRecord(socket) {
  socket.resume().write(Buffer.from([22, 3, 3, 0x40, 0]));
}

for (const [description, handleConnection] of [
  ['a silent server', discardInput],
  ['a server that stops in a record', sendPartialRecord],
]) {
  test(`${description} times out`, async t => {
    const probeResult = await probeServers(t, [handleConnection], {
      timeoutMs: SHORT_TIMEOUT_MS,
    });

    assertFailure(probeResult, 'timeout');
  });
}

for (const [outcome, handleConnection, options] of [
  ['a certificate', serveChain(validChain)],
  ['a failed handshake', serveHttp],
  ['a timeout', discardInput, { timeoutMs: SHORT_TIMEOUT_MS }],
]) {
  test(`no socket stays open after ${outcome}`, async t => {
    const { prober, sockets } = await startProber(
      t,
      [handleConnection],
      options,
    );

    await prober.probeEndpoint(ENDPOINT, Date.now());

    assert.deepEqual(
      new Set(sockets.map(socket => socket.destroyed)),
      new Set([true]),
    );
  });
}
