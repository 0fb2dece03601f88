import net from 'node:net';
import { pipeline } from 'node:stream';
import tls from 'node:tls';

import { LOOPBACK_ADDRESS } from './loopbackServer.js';

const MAIL_PROTOCOLS = {
  smtp: {
    greeting: '220-mail.example.com ESMTP\r\n220 Ready',
    upgradePattern: /^STARTTLS/i,
    getReply: () => '250-mail.example.com\r\n250 STARTTLS',
    getAcceptance: () => '220 Ready to start TLS',
    getErrorReply: () => '454 TLS not available',
  },
  imap: {
    greeting: '* OK IMAP4rev1 ready',
    upgradePattern: /^\S+ STARTTLS/i,
    getReply: tag => `* CAPABILITY IMAP4rev1 STARTTLS\r\n${tag} OK`,
    getAcceptance: tag => `${tag} OK Begin TLS`,
    getErrorReply: tag => `${tag} BAD TLS not available`,
  },
  pop3: {
    greeting: '+OK POP3 ready',
    upgradePattern: /^STLS/i,
    getReply: () => '-ERR Unknown command',
    getAcceptance: () => '+OK Begin TLS',
    getErrorReply: () => '-ERR TLS not available',
  },
};

/** Answers the first bytes on socket with an empty HTTP response. */
export function serveHttp(socket) {
  socket
    .resume()
    .once('data', () =>
      socket.end(
        'HTTP/1.1 200 OK\r\nContent-Length: 0\r\nConnection: close\r\n\r\n',
      ),
    );
}

/** Resets the connection when the first bytes arrive. */
export function resetConnection(socket) {
  socket.resume().once('data', () => socket.resetAndDestroy());
}

/** Reads from socket and never answers. */
export function discardInput(socket) {
  socket.resume();
}

export function forwardConnection(socket, port) {
  pipeline(socket, net.connect(port, LOOPBACK_ADDRESS), socket, () =>
    socket.destroy(),
  );
}

/** Returns a connection handler that terminates TLS with serverOptions. */
export function createTlsHandler(serverOptions, handlePlaintext = serveHttp) {
  const server = tls.createServer(serverOptions, tlsSocket => {
    tlsSocket.on('error', () => tlsSocket.destroy());
    handlePlaintext(tlsSocket);
  });
  return socket => server.emit('connection', socket);
}

/**
 * Speaks protocol until the client asks for TLS, then passes socket to
 * handleTls, or rejects when handleTls is null.
 */
export function serveStartTls(socket, protocol, handleTls) {
  socket.write(`${MAIL_PROTOCOLS[protocol].greeting}\r\n`);
  answerMailCommands(socket, protocol, handleTls);
}

/** Is serveStartTls without the greeting. */
export function answerMailCommands(socket, protocol, handleTls) {
  const replies = MAIL_PROTOCOLS[protocol];
  socket.resume().on('data', function handleCommand(chunk) {
    const command = chunk.toString();
    const [tag] = command.split(' ');
    if (!replies.upgradePattern.test(command)) {
      socket.write(`${replies.getReply(tag)}\r\n`);
    } else if (handleTls === null) {
      socket.write(`${replies.getErrorReply(tag)}\r\n`);
    } else {
      socket.off('data', handleCommand).pause();
      socket.write(`${replies.getAcceptance(tag)}\r\n`, () =>
        handleTls(socket),
      );
    }
  });
}
