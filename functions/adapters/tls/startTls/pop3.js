/** RFC 2595, section 4. */
export async function requestPop3Tls({ readLine, writeLine }) {
  if (!(await readLine()).startsWith('+OK')) {
    return false;
  }
  writeLine('STLS');
  return (await readLine()).startsWith('+OK');
}
