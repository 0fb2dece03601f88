import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { test } from 'node:test';

import { SMTPServer } from 'smtp-server';

import { getServerCredentials } from '../../../../dev/servers/certificates.js';
import {
  discardInput,
  forwardConnection,
} from '../../../../dev/servers/connectionHandlers.js';
import {
  getStartTlsResponses,
  serveStartTls,
} from '../../../../dev/servers/startTlsHandler.js';
import { negotiateStartTls } from '../../../../functions/adapters/tls/startTls/index.js';
import { assertFailure, assertOk } from './support/assertions.js';
import { validChain } from './support/chains.js';
import { probeServers, serveChain, SHORT_TIMEOUT_MS } from './support/probe.js';

const handleTls = serveChain(validChain);

/** Returns a socket that receives each of bytes as a chunk of its own. */
function createFragmentedSocket(bytes) {
  const socket = Readable.from(Array.from(bytes, byte => Buffer.of(byte)));
  return Object.assign(socket, { write() {} });
}

for (const [protocol, ports] of Object.entries({
  smtp: [587, 2525],
  imap: [143],
  pop3: [110],
  ftp: [21],
  ldap: [389],
  postgres: [5432, 6432],
  mysql: [3306],
})) {
  for (const port of ports) {
    test(`port ${port} is read through ${protocol} STARTTLS`, async t => {
      const handleConnection = socket =>
        serveStartTls(socket, protocol, handleTls);

      assertOk(await probeServers(t, [handleConnection], { port }));
    });
  }

  test(`${protocol} responses that arrive byte by byte are reassembled`, async () => {
    const socket = createFragmentedSocket(getStartTlsResponses(protocol));

    await assert.doesNotReject(negotiateStartTls(socket, protocol));
  });

  test(`refused ${protocol} STARTTLS fails with startTlsRefused`, async t => {
    const handleConnection = socket => serveStartTls(socket, protocol, null);

    assertFailure(
      await probeServers(t, [handleConnection], { port: ports[0] }),
      'handshake',
      ['startTlsRefused'],
    );
  });
}

test('an LDAP response with 4-byte lengths, as in Active Directory, is read', async () => {
  const response = '3084000000100201017884000000070a010004000400';
  const socket = createFragmentedSocket(Buffer.from(response, 'hex'));

  await assert.doesNotReject(negotiateStartTls(socket, 'ldap'));
});

for (const [description, protocol, response] of [
  ['a MySQL error packet', 'mysql', '\x0e\0\0\0\xffj\x04Not allowed'],
  ['a truncated MySQL greeting', 'mysql', '\x03\0\0\0\x0a8\0'],
  ['an empty LDAP message', 'ldap', '\x30\0'],
  ['an LDAP message with an invalid time', 'ldap', '\x30\x03\x18\x01x'],
]) {
  test(`${description} fails with startTlsRefused`, async () => {
    const socket = createFragmentedSocket(Buffer.from(response, 'latin1'));

    await assert.rejects(negotiateStartTls(socket, protocol), {
      findings: ['startTlsRefused'],
    });
  });
}

test('a complete SMTP server is read through STARTTLS', async t => {
  const smtpServer = new SMTPServer({
    ...getServerCredentials(validChain),
    disableReverseLookup: true,
  });
  // The checker disconnects without QUIT.
  smtpServer.on('error', error => t.diagnostic(error.message));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => listener.close());
  const handleConnection = socket =>
    forwardConnection(socket, listener.address().port);

  assertOk(await probeServers(t, [handleConnection], { port: 587 }));
});

for (const [description, handleConnection, findings] of [
  [
    'a rejecting greeting',
    socket => socket.end('554 No service\r\n'),
    ['startTlsRefused'],
  ],
  [
    'a close after accepting STARTTLS',
    socket => serveStartTls(socket, 'smtp', () => socket.end()),
    [],
  ],
  ['a reset before the greeting', socket => socket.resetAndDestroy(), []],
  ['a close before the greeting', socket => socket.end(), []],
  ['a close after the greeting', socket => socket.end('220 Ready\r\n'), []],
  [
    'endless greeting lines',
    socket => socket.write('220-more\r\n'.repeat(20_000)),
    [],
  ],
  ['an endless greeting line', socket => socket.write('2'.repeat(200_000)), []],
]) {
  test(`${description} fails the handshake`, async t => {
    const probeResult = await probeServers(t, [handleConnection], {
      port: 587,
    });

    assertFailure(probeResult, 'handshake', findings);
  });
}

test('a mail server that never greets times out', async t => {
  const probeResult = await probeServers(t, [discardInput], {
    port: 587,
    timeoutMs: SHORT_TIMEOUT_MS,
  });

  assertFailure(probeResult, 'timeout');
});
