export * from './dispatch.js';
export * from './emailAddress.js';
export * from './rules.js';
export * from './scope.js';
export * from './sentItems.js';
export * from './webhookFormats.js';
export * from './webhookUrl.js';
