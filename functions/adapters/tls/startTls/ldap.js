// An LDAPMessage with the messageID 1 and an ExtendedRequest for this OID.
const START_TLS_REQUEST = Buffer.concat([
  Buffer.from('301d02010177188016', 'hex'),
  Buffer.from('1.3.6.1.4.1.1466.20037'),
]);
// In hex: messageID 1, an ExtendedResponse of any length, and resultCode 0.
const SUCCESS_PATTERN = /^02010178(..|81..|82.{4}|84.{8})0a0100/;
// A first length byte above this gives the number of length bytes that follow.
const LONG_FORM_LENGTH = 0x80;

/** RFC 4511, section 4.14. */
export async function requestLdapTls({ readBytes, writeBytes }) {
  writeBytes(START_TLS_REQUEST);
  const message = await readMessageContents(readBytes);
  return SUCCESS_PATTERN.test(message.toString('hex'));
}

async function readMessageContents(readBytes) {
  const [, length] = await readBytes(2);
  if (length <= LONG_FORM_LENGTH) {
    return readBytes(length);
  }
  const lengthBytes = await readBytes(length - LONG_FORM_LENGTH);
  return readBytes(parseInt(lengthBytes.toString('hex'), 16));
}
