export * from './channels.js';
export * from './fields.js';
export * from './monitoring.js';
export * from './purchases.js';
