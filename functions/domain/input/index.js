export { isIpAddress, isPublicAddress } from './addresses.js';
export {
  getTargetHost,
  parseConnectHost,
  parseEndpointFields,
} from './connectHost.js';
export {
  DEFAULT_PORT,
  formatEndpoint,
  formatHostPort,
  formatShortEndpoint,
  getLookupError,
  isDotlessName,
  parseEndpoint,
  splitEndpoint,
} from './endpoint.js';
export { getEndpointErrorMessage } from './errorMessages.js';
export { isImportTooLarge, parseImportText } from './importText.js';
export { FORMULA_PATTERN } from './label.js';
export { formatTagList } from './tagCells.js';
export {
  applyTagChanges,
  deduplicateTags,
  getTagKey,
  hasTag,
  normalizeTag,
} from './tags.js';
