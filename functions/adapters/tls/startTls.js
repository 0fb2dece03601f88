import { EndpointError } from './errors.js';

const MAX_REPLY_BYTE_COUNT = 64 * 1024;

const SMTP_CONTINUATION = /^\d{3}-/;
const IMAP_UNTAGGED_RESPONSE = /^\* /;

/**
 * Each exchange sends its command, skips the lines that match continuation and
 * expects the next line to match success. The greeting has no command.
 */
const EXCHANGES_BY_PROTOCOL = {
  smtp: [
    { continuation: SMTP_CONTINUATION, success: /^220\b/ },
    {
      command: 'EHLO certleaf.invalid',
      continuation: SMTP_CONTINUATION,
      success: /^250\b/,
    },
    { command: 'STARTTLS', continuation: SMTP_CONTINUATION, success: /^220\b/ },
  ],
  imap: [
    { success: /^\* OK\b/i },
    {
      command: 'a1 STARTTLS',
      continuation: IMAP_UNTAGGED_RESPONSE,
      success: /^a1 OK\b/i,
    },
  ],
  pop3: [{ success: /^\+OK\b/ }, { command: 'STLS', success: /^\+OK\b/ }],
};

/** Resolves when the mail server on socket is ready for a TLS handshake. */
export function negotiateStartTls(socket, protocol) {
  const exchanges = [...EXCHANGES_BY_PROTOCOL[protocol]];
  let partialLine = '';

  return new Promise((resolve, reject) => {
    function stopReading() {
      socket.pause().off('data', handleData);
    }

    function failNegotiation(finding) {
      stopReading();
      reject(new EndpointError('handshake', { finding }));
    }

    function handleData(chunk) {
      const lines = (partialLine + chunk.toString('latin1')).split('\n');
      partialLine = lines.pop();
      for (const line of lines) {
        const [{ continuation, success }] = exchanges;
        if (line.trim() === '' || continuation?.test(line)) {
          continue;
        }
        if (!success.test(line)) {
          failNegotiation('startTlsRefused');
          return;
        }
        exchanges.shift();
        if (exchanges.length === 0) {
          stopReading();
          resolve();
          return;
        }
        socket.write(`${exchanges[0].command}\r\n`);
      }
      if (socket.bytesRead > MAX_REPLY_BYTE_COUNT) {
        failNegotiation(null);
      }
    }

    socket.on('data', handleData).once('close', () => failNegotiation(null));
  });
}
