import { isIpAddress } from '../input/index.js';

/**
 * Returns 'exact', 'wildcard' or null. As in browsers, a wildcard is the whole
 * first label, replaces exactly one label and needs two more labels after it.
 */
export function getSanMatch(host, san) {
  const hostName = host.toLowerCase();
  const sanName = san.toLowerCase();
  if (sanName === hostName) {
    return 'exact';
  }
  if (!sanName.startsWith('*.')) {
    return null;
  }
  const parentLabels = hostName.split('.').slice(1);
  const isMatch =
    parentLabels.length >= 2 &&
    sanName === `*.${parentLabels.join('.')}` &&
    !isIpAddress(hostName);
  return isMatch ? 'wildcard' : null;
}
