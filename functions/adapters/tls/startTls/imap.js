const TAGGED_RESPONSE = /^[^*\s]/;

/** RFC 9051, section 6.2.1. */
export async function requestImapTls({ readLine, writeLine }) {
  if (!/^\* OK\b/i.test(await readLine())) {
    return false;
  }
  writeLine('a1 STARTTLS');
  return /^a1 OK\b/i.test(await readLine(TAGGED_RESPONSE));
}
