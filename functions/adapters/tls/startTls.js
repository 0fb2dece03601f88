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
export async function negotiateStartTls(socket, protocol) {
  for (const exchange of EXCHANGES_BY_PROTOCOL[protocol]) {
    if (exchange.command) {
      socket.write(`${exchange.command}\r\n`);
    }
    const line = await readFinalLine(socket, exchange.continuation);
    if (!exchange.success.test(line)) {
      throw new EndpointError('handshake', { finding: 'startTlsRefused' });
    }
  }
}

function readFinalLine(socket, continuation) {
  return new Promise((resolve, reject) => {
    let partialLine = '';

    function stopReading() {
      socket.pause().off('data', handleData).off('close', handleFailure);
    }

    function handleFailure() {
      stopReading();
      reject(new EndpointError('handshake'));
    }

    function handleData(chunk) {
      const lines = (partialLine + chunk.toString('latin1')).split('\n');
      partialLine = lines.pop();
      const finalLine = lines.find(
        line => line.trim() !== '' && !continuation?.test(line),
      );
      if (finalLine !== undefined) {
        stopReading();
        resolve(finalLine);
      } else if (socket.bytesRead > MAX_REPLY_BYTE_COUNT) {
        handleFailure();
      }
    }

    socket.on('data', handleData).on('close', handleFailure).resume();
  });
}
