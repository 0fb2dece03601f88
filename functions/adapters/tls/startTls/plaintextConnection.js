import { EndpointError } from '../errors.js';

const MAX_RECEIVED_BYTE_COUNT = 64 * 1024;

/**
 * Returns readers and writers for socket. A read fails the handshake when the
 * server closes the connection or exceeds MAX_RECEIVED_BYTE_COUNT.
 */
export function createPlaintextConnection(socket) {
  const chunks = socket.iterator({ destroyOnReturn: false });
  let buffer = Buffer.alloc(0);
  let offset = 0;

  async function receiveChunk() {
    const { done, value } = await chunks.next().catch(cause => {
      throw new EndpointError('handshake', { cause });
    });
    if (done || buffer.length + value.length > MAX_RECEIVED_BYTE_COUNT) {
      throw new EndpointError('handshake');
    }
    buffer = Buffer.concat([buffer, value]);
  }

  async function readBytes(byteCount) {
    while (buffer.length < offset + byteCount) {
      await receiveChunk();
    }
    offset += byteCount;
    return buffer.subarray(offset - byteCount, offset);
  }

  /** Returns the next line that matches pattern, and skips those before it. */
  async function readLine(pattern = /\S/) {
    let line;
    do {
      while (!buffer.includes('\n', offset)) {
        await receiveChunk();
      }
      const byteCount = buffer.indexOf('\n', offset) + 1 - offset;
      line = (await readBytes(byteCount)).toString('latin1');
    } while (!pattern.test(line));
    return line;
  }

  return {
    readBytes,
    readLine,
    writeBytes: bytes => socket.write(bytes),
    writeLine: line => socket.write(`${line}\r\n`),
    stopReading: () => chunks.return(),
  };
}
