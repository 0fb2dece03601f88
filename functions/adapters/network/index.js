export { connectVerifiedTls } from './connectVerifiedTls.js';
export { createNetwork } from './createNetwork.js';
export * from './resolvePublicAddresses.js';
