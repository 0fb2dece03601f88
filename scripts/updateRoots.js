// Rebuilds the trust store from lib/ckfw/builtins/certdata.txt of Mozilla's NSS.
// Usage: node scripts/updateRoots.js <certdata.txt> <its date as YYYY-MM-DD>
import { readFileSync, writeFileSync } from 'node:fs';

import { parseCertdata } from './roots/parseCertdata.js';

const OUTPUT_URL = new URL(
  '../functions/adapters/network/mozillaRoots.json',
  import.meta.url,
);

const [certdataPath, date] = process.argv.slice(2);
if (!/^\d{4}-\d\d-\d\d$/.test(date)) {
  console.error('Usage: node scripts/updateRoots.js certdata.txt YYYY-MM-DD');
  process.exit(2);
}

const roots = parseCertdata(readFileSync(certdataPath, 'utf8'));
if (roots.length === 0) {
  console.error(`${certdataPath} lists no root that is trusted for servers.`);
  process.exit(1);
}
const store = {
  source: 'https://github.com/mozilla/nss, lib/ckfw/builtins/certdata.txt',
  license: 'Mozilla Public License 2.0, https://mozilla.org/MPL/2.0/',
  date,
  roots,
};
writeFileSync(OUTPUT_URL, `${JSON.stringify(store, null, 2)}\n`);
console.log(`Wrote ${roots.length} roots to ${OUTPUT_URL.pathname}`);
