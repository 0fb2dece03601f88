/** Returns a MySQL handshake packet; capabilities are its two low flag bytes. */
function buildMysqlGreeting(capabilities) {
  const payload = `\x0a8.4.0\0\x01\0\0\x00scramble\0${capabilities}\x21\x02\0`;
  return `${String.fromCharCode(payload.length)}\0\0\0${payload}`;
}

function buildLdapResponse(resultCode) {
  return `\x30\x0c\x02\x01\x01\x78\x07\x0a\x01${resultCode}\x04\0\x04\0`;
}

/**
 * Each returns the steps of a server, in Latin-1. A step waits until the input
 * starts with request, and then sends response.
 */
const GET_STEPS_BY_PROTOCOL = {
  smtp: hasTls => [
    { response: '220-mail.example.com ESMTP\r\n220 Ready\r\n' },
    {
      request: /^EHLO .+\r\n/,
      response: '250-mail.example.com\r\n250 STARTTLS\r\n',
    },
    {
      request: /^STARTTLS\r\n/,
      response: hasTls ? '220 Begin TLS\r\n' : '454 TLS not available\r\n',
    },
  ],
  imap: hasTls => [
    { response: '* OK IMAP4rev1 ready\r\n* OK [ALERT] Notice\r\n' },
    {
      request: /^a1 STARTTLS\r\n/,
      response: hasTls ? 'a1 OK Begin TLS\r\n' : 'a1 BAD TLS not available\r\n',
    },
  ],
  pop3: hasTls => [
    { response: '+OK POP3 ready\r\n' },
    {
      request: /^STLS\r\n/,
      response: hasTls ? '+OK Begin TLS\r\n' : '-ERR TLS not available\r\n',
    },
  ],
  ftp: hasTls => [
    { response: '220-Welcome\r\nA line without a code\r\n220 Ready\r\n' },
    {
      request: /^AUTH TLS\r\n/,
      response: hasTls ? '234 Begin TLS\r\n' : '530 Log in first\r\n',
    },
  ],
  ldap: hasTls => [
    {
      request: /^0.{8}1\.3\.6\.1\.4\.1\.1466\.20037/s,
      response: buildLdapResponse(hasTls ? '\0' : '\x02'),
    },
  ],
  postgres: hasTls => [{ request: /^.{8}/s, response: hasTls ? 'S' : 'N' }],
  mysql: hasTls => [
    { response: buildMysqlGreeting(hasTls ? '\xff\xff' : '\xff\xf7') },
    { request: /^.{36}/s, response: '' },
  ],
};

/** Returns every byte that a server of protocol sends before TLS. */
export function getStartTlsResponses(protocol) {
  const steps = GET_STEPS_BY_PROTOCOL[protocol](true);
  return Buffer.from(steps.map(step => step.response).join(''), 'latin1');
}

/**
 * Speaks protocol until the client asks for TLS, then passes socket to
 * handleTls, or rejects the request when handleTls is null.
 */
export function serveStartTls(socket, protocol, handleTls) {
  const steps = GET_STEPS_BY_PROTOCOL[protocol](handleTls !== null);
  let input = '';

  function startTls() {
    // A MySQL client sends its ClientHello without waiting for a response.
    socket.unshift(input, 'latin1');
    handleTls?.(socket);
  }

  function handleData(chunk) {
    input += chunk.toString('latin1');
    const { request = /^/, response } = steps[0];
    if (!request.test(input)) {
      return;
    }
    input = input.replace(request, '');
    steps.shift();
    if (steps.length > 0) {
      socket.write(response, 'latin1');
    } else {
      socket
        .off('data', handleData)
        .pause()
        .write(response, 'latin1', startTls);
    }
  }

  socket.resume().on('data', handleData);
  handleData('');
}
