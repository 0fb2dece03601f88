import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Starts a TCP server, by default on a free port; stop() closes its connections. */
export async function startLoopbackServer(handleConnection, port = 0) {
  const sockets = new Set();
  const server = net.createServer({ noDelay: true }, socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    // A checker disconnects as soon as it has read the certificate.
    socket.on('error', () => socket.destroy());
    handleConnection(socket);
  });
  server.listen({ host: LOOPBACK_ADDRESS, port, backlog: 4096 });
  await once(server, 'listening');

  return {
    port: server.address().port,
    async stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
      await once(server, 'close');
    },
  };
}

/** Like startLoopbackServer, for an HTTP request listener. It also gives url. */
export async function startHttpServer(handleRequest, port) {
  const httpServer = http.createServer(handleRequest);
  const server = await startLoopbackServer(
    socket => httpServer.emit('connection', socket),
    port,
  );
  return { ...server, url: `http://${LOOPBACK_ADDRESS}:${server.port}` };
}

/** Returns a loopback port that refuses connections. */
export async function findClosedPort() {
  const server = await startLoopbackServer(socket => socket.destroy());
  await server.stop();
  return server.port;
}
