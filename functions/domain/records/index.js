export * from './certificate.js';
export * from './channel.js';
export * from './event.js';
export * from './installation.js';
export * from './purchase.js';
export * from './record.js';
export * from './settings.js';
export * from './snapshot.js';
