export { createNetwork } from './createNetwork.js';
export { resolvePublicAddresses } from './resolvePublicAddresses.js';
