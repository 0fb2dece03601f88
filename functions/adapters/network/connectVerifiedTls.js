import { isIP } from 'node:net';
import tls from 'node:tls';

/** Starts TLS on socket. It fails unless the certificate is valid for host. */
export function connectVerifiedTls({ secureContext }, socket, host) {
  const servername = isIP(host) ? undefined : host;
  return tls.connect({ socket, host, servername, secureContext });
}
