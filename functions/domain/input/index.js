export { isIpAddress, isPublicAddress } from './addresses.js';
export { DEFAULT_PORT, formatEndpoint, parseEndpoint } from './endpoint.js';
export { getEndpointErrorMessage } from './errorMessages.js';
export { FORMULA_PATTERN } from './cells.js';
export { isImportTooLarge, parseImportText } from './importText.js';
