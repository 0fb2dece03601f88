export * from './entitlements.js';
export * from './purchaseHolders.js';
export * from './purchaseRecord.js';
export * from './purchaseState.js';
