// The child process of chainProcess.js.
import { once } from 'node:events';
import net from 'node:net';

import { createProbeContexts, performHandshake } from '../handshake.js';
import { createChainReader } from './chainReader.js';

const [trustedRoots] = await once(process, 'message');
const getSecureContext = createProbeContexts(trustedRoots);
const readServedCertificates = createChainReader(Infinity);

process.on('message', async ({ fd, host, keyType }) => {
  const socket = new net.Socket({ fd });
  const handshake = await performHandshake(
    { socket, host, secureContext: getSecureContext(keyType) },
    tlsSocket => ({
      verifiedPath: null,
      servedCertificates: readServedCertificates(tlsSocket),
      authorizationError: tlsSocket.authorizationError,
    }),
  ).catch(() => null);
  process.send({ fd, chain: handshake?.inspection });
});
process.on('disconnect', () => process.exit());
process.send({ isReady: true });
