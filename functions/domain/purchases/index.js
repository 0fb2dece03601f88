export * from './entitlements.js';
export * from './purchaseRecord.js';
