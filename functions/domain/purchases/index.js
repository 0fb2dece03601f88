export * from './entitlements.js';
export * from './purchaseRecord.js';
export * from './requests.js';
