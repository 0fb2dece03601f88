// Every line of a reply but the last has a hyphen after its code.
const LAST_REPLY_LINE = /^(?!\d{3}-)\S/;

/** RFC 3207. */
export async function requestSmtpTls({ readLine, writeLine }) {
  const hasReplyCode = async code =>
    (await readLine(LAST_REPLY_LINE)).startsWith(code);

  if (!(await hasReplyCode('220'))) {
    return false;
  }
  writeLine('EHLO certleaf.invalid');
  if (!(await hasReplyCode('250'))) {
    return false;
  }
  writeLine('STARTTLS');
  return hasReplyCode('220');
}
