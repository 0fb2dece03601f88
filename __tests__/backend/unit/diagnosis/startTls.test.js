import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { SMTPServer } from 'smtp-server';

import { getServerCredentials } from '../../../../dev/servers/certificates.js';
import {
  answerMailCommands,
  discardInput,
  forwardConnection,
  serveStartTls,
} from '../../../../dev/servers/connectionHandlers.js';
import { assertFailure, assertOk } from './support/assertions.js';
import { validChain } from './support/chains.js';
import { probeServers, serveChain, SHORT_TIMEOUT_MS } from './support/probe.js';

const handleTls = serveChain(validChain);

for (const [protocol, port, greetingParts] of [
  ['smtp', 587, ['22', '0-first\r\n220-sec', 'ond 220 \r', '\n220', '\r\n']],
  [
    'imap',
    143,
    [
      '* O',
      'K [CAPABILITY IMAP4rev1] ready\r',
      '\n',
      '* OK [ALERT] notice\r\n',
    ],
  ],
  ['pop3', 110, ['+', 'OK rea', 'dy\n']],
]) {
  test(`port ${port} is read through ${protocol} STARTTLS`, async t => {
    const handleConnection = socket =>
      serveStartTls(socket, protocol, handleTls);

    assertOk(await probeServers(t, [handleConnection], { port }));
  });

  test(`a split ${protocol} greeting is reassembled`, async t => {
    async function handleConnection(socket) {
      for (const part of greetingParts) {
        socket.write(part);
        await sleep(5);
      }
      answerMailCommands(socket, protocol, handleTls);
    }

    assertOk(await probeServers(t, [handleConnection], { port }));
  });

  test(`refused ${protocol} STARTTLS fails with startTlsRefused`, async t => {
    const handleConnection = socket => serveStartTls(socket, protocol, null);

    assertFailure(
      await probeServers(t, [handleConnection], { port }),
      'handshake',
      ['startTlsRefused'],
    );
  });
}

test('an IMAP line that is split around the command is reassembled', async t => {
  function handleConnection(socket) {
    socket.write('* OK ready\r\n* OK [ALE');
    socket.once('data', () => socket.write('RT] notice\r\n'));
    answerMailCommands(socket, 'imap', handleTls);
  }

  assertOk(await probeServers(t, [handleConnection], { port: 143 }));
});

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

for (const [name, handleConnection, findings] of [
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
  ['a close before the greeting', socket => socket.end(), []],
  ['a close after the greeting', socket => socket.end('220 Ready\r\n'), []],
  [
    'endless greeting lines',
    socket => socket.write('220-more\r\n'.repeat(20_000)),
    [],
  ],
  ['an endless greeting line', socket => socket.write('2'.repeat(200_000)), []],
]) {
  test(`${name} fails the handshake`, async t => {
    const result = await probeServers(t, [handleConnection], { port: 587 });

    assertFailure(result, 'handshake', findings);
  });
}

test('a mail server that never greets times out', async t => {
  const result = await probeServers(t, [discardInput], {
    port: 587,
    timeoutMs: SHORT_TIMEOUT_MS,
  });

  assertFailure(result, 'timeout');
});
