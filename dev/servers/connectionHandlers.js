import net from 'node:net';
import { pipeline } from 'node:stream';
import tls from 'node:tls';

import { LOOPBACK_ADDRESS } from './loopbackServer.js';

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
