import { EndpointError } from '../errors.js';
import { requestFtpTls } from './ftp.js';
import { requestImapTls } from './imap.js';
import { requestLdapTls } from './ldap.js';
import { requestMysqlTls } from './mysql.js';
import { createPlaintextConnection } from './plaintextConnection.js';
import { requestPop3Tls } from './pop3.js';
import { requestPostgresTls } from './postgres.js';
import { requestSmtpTls } from './smtp.js';

/** Each resolves to whether the server accepts. None sends credentials. */
const REQUEST_TLS_BY_PROTOCOL = {
  ftp: requestFtpTls,
  imap: requestImapTls,
  ldap: requestLdapTls,
  mysql: requestMysqlTls,
  pop3: requestPop3Tls,
  postgres: requestPostgresTls,
  smtp: requestSmtpTls,
};

/** Resolves when the server on socket is ready for a TLS handshake. */
export async function negotiateStartTls(socket, protocol) {
  const connection = createPlaintextConnection(socket);
  const isAccepted = await REQUEST_TLS_BY_PROTOCOL[protocol](connection);
  await connection.stopReading();
  if (!isAccepted) {
    throw new EndpointError('handshake', { finding: 'startTlsRefused' });
  }
}
