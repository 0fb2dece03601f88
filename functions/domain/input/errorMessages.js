import { LIMITS } from '../limits.js';
import { isEmailAddress } from './endpoint.js';

const MAX_MEGABYTE_COUNT = LIMITS.maxImportByteCount / 2 ** 20;
const MAX_ENTRY_COUNT_TEXT = LIMITS.maxImportEntryCount.toLocaleString('en-US');

const MESSAGE_BY_ERROR = {
  empty: 'Enter a domain or URL.',
  invalidHost: 'Not a valid domain. Use a name like example.com.',
  invalidPort: 'The port must be a number from 1 to 65535.',
  wildcard:
    'A wildcard can’t be checked. Use a real host name, like www.example.com.',
  notPublic:
    'Not publicly reachable. LAN, VPN and private hosts can’t be checked.',
  unknownService:
    'Certleaf doesn’t know this service’s port. Write it like example.com:8443.',
  portMismatch: 'Leave out the port here. The domain’s port is used.',
  ambiguousPort:
    'The port is unclear. Write it like example.com:443, or add a header row.',
  tooManyCells:
    'This row has more cells than the header. Put several tags in quotes: "Acme, EU".',
  heading: 'A header, title or formatting',
  continuedCell: 'Part of a quoted cell above',
  tooLarge: `That’s more than ${MAX_MEGABYTE_COUNT} MB, the most Certleaf reads at once.`,
  tooManyEntries: `That’s more than ${MAX_ENTRY_COUNT_TEXT} entries, the most Certleaf reads at once.`,
};

/**
 * Returns the user's words for an error of this directory's parsers.
 * With the rejected input, the message can name a more specific cause.
 */
export function getEndpointErrorMessage(error, input = '') {
  if (error === 'invalidHost' && isEmailAddress(input.trim())) {
    return 'This is an email address. Use only the domain.';
  }
  if (error === 'invalidHost' && /\S\s+\S/.test(input)) {
    return 'Not a valid domain. Write it like example.com, without spaces or other words.';
  }
  if (error === 'empty' && input.trim()) {
    return 'This row has no domain.';
  }
  return MESSAGE_BY_ERROR[error];
}
