// Two 32-bit integers: the length, 8, and the request code, 80877103.
const SSL_REQUEST = Buffer.from('0000000804d2162f', 'hex');

/** "SSL Session Encryption" in PostgreSQL's frontend/backend protocol. */
export async function requestPostgresTls({ readBytes, writeBytes }) {
  writeBytes(SSL_REQUEST);
  return (await readBytes(1)).toString() === 'S';
}
