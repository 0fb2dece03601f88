// The other lines of a reply can hold any text, and a 1xx reply is preliminary.
const LAST_REPLY_LINE = /^[2-5]\d\d\s/;

/** RFC 4217. */
export async function requestFtpTls({ readLine, writeLine }) {
  if (!(await readLine(LAST_REPLY_LINE)).startsWith('220')) {
    return false;
  }
  writeLine('AUTH TLS');
  return (await readLine(LAST_REPLY_LINE)).startsWith('234');
}
