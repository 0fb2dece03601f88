export * from './activity.js';
export * from './recoveryCode.js';
