import { readFileSync } from 'node:fs';

// scripts/updateRoots.js writes this file.
const { roots } = JSON.parse(
  readFileSync(new URL('mozillaRoots.json', import.meta.url)),
);

/**
 * {pem, distrustAfter} of each root that Mozilla trusts for servers. A leaf
 * with a notBefore after distrustAfter is not trusted; null sets no limit.
 */
export const MOZILLA_ROOTS = roots.map(({ pem, distrustAfter }) => ({
  pem,
  distrustAfter: distrustAfter && Date.parse(distrustAfter),
}));
