export * from './dispatch.js';
export * from './emailAddress.js';
export * from './eventUrgency.js';
export * from './rules.js';
export * from './webhookFormats.js';
export * from './webhookUrl.js';
