import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';

import { SMTPServer } from 'smtp-server';

import { createAuthority, createLeaf } from './certificates.js';
import { LOOPBACK_ADDRESS } from './loopbackServer.js';

const SERVER_NAME = 'smtp.example.com';
const CREDENTIALS = { user: 'certleaf', pass: 'dev-password' };

function authenticate({ username, password }, session, callback) {
  if (username === CREDENTIALS.user && password === CREDENTIALS.pass) {
    callback(null, { user: username });
  } else {
    callback(new Error('username or password is incorrect'));
  }
}

/**
 * Starts an SMTP server on a free loopback port that takes mail only after
 * STARTTLS and AUTH, and passes each raw message to handleMail. Returns the
 * connection settings for it as smtpConfig.
 */
export async function startSmtpServer(handleMail, serverOptions = {}) {
  const authority = createAuthority();
  const leaf = createLeaf({ issuer: authority, sans: [SERVER_NAME] });
  const server = new SMTPServer({
    name: SERVER_NAME,
    cert: leaf.pem,
    key: leaf.keyPem,
    closeTimeout: 100,
    disableReverseLookup: true,
    onAuth: authenticate,
    onData: callbackify(async stream => {
      await handleMail(await buffer(stream));
    }),
    ...serverOptions,
  });
  server.on('error', error => console.warn(`SMTP server: ${error.message}`));
  const listener = server.listen(0, LOOPBACK_ADDRESS);
  await once(listener, 'listening');

  return {
    smtpConfig: {
      host: LOOPBACK_ADDRESS,
      port: listener.address().port,
      auth: CREDENTIALS,
      tls: { ca: authority.pem, servername: SERVER_NAME },
    },
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
