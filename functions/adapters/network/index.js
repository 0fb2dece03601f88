export { createNetwork } from './createNetwork.js';
export * from './resolvePublicAddresses.js';
