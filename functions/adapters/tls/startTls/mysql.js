const PROTOCOL_VERSION = 10;
const CLIENT_PROTOCOL_41 = 0x200;
const CLIENT_SSL = 0x800;
const UTF8_CHARACTER_SET = 33;
const MAX_PACKET_BYTE_COUNT = 2 ** 24;
// A 3-byte payload length and a sequence number.
const HEADER_BYTE_COUNT = 4;
const SSL_REQUEST_BYTE_COUNT = 32;
// From the NUL that ends the server's version string.
const CAPABILITIES_OFFSET = 14;

/** "Connection Phase" in the client/server protocol of MySQL and MariaDB. */
export async function requestMysqlTls({ readBytes, writeBytes }) {
  const header = await readBytes(HEADER_BYTE_COUNT);
  if (!offersTls(await readBytes(header.readUIntLE(0, 3)))) {
    return false;
  }
  writeBytes(buildSslRequest());
  return true;
}

/** greeting is an error packet when the server does not admit this client. */
function offersTls(greeting) {
  const offset = greeting.indexOf(0) + CAPABILITIES_OFFSET;
  return (
    greeting[0] === PROTOCOL_VERSION &&
    greeting.length >= offset + 2 &&
    // eslint-disable-next-line no-bitwise
    (greeting.readUInt16LE(offset) & CLIENT_SSL) !== 0
  );
}

function buildSslRequest() {
  const payload = Buffer.alloc(SSL_REQUEST_BYTE_COUNT);
  payload.writeUInt32LE(CLIENT_PROTOCOL_41 + CLIENT_SSL, 0);
  payload.writeUInt32LE(MAX_PACKET_BYTE_COUNT, 4);
  payload.writeUInt8(UTF8_CHARACTER_SET, 8);
  return Buffer.concat([Buffer.of(payload.length, 0, 0, 1), payload]);
}
