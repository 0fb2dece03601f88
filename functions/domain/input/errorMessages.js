import { isEmailAddress } from './endpoint.js';

const MESSAGE_BY_ERROR = {
  empty: 'Enter a domain or URL',
  invalidHost: 'Not a valid domain. Use a name like example.com',
  invalidPort: 'The port must be a number from 1 to 65535',
  wildcard:
    'A wildcard can’t be checked. Use a real host name, like www.example.com',
  notPublic:
    'Not publicly reachable. LAN, VPN and private hosts can’t be checked',
};

/**
 * Returns the user's words for an error of parseEndpoint or parseImportText.
 * With the refused input, the message can name a more specific cause.
 */
export function getEndpointErrorMessage(error, input = '') {
  return error === 'invalidHost' && isEmailAddress(input.trim())
    ? 'This is an email address. Use only the domain'
    : MESSAGE_BY_ERROR[error];
}
