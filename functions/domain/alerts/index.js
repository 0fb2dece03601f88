export * from './alertGroups.js';
export * from './alertItems.js';
export * from './alertResolution.js';
export * from './itemText.js';
export { getOldLeafSha256 } from './itemHosts.js';
export * from './missedRenewals.js';
export * from './obsoleteAlerts.js';
export * from './urgency.js';
