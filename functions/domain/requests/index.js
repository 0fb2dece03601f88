export { channelNameSchema } from './channels.js';
export * from './fields.js';
export * from './functions.js';
export { addCertificateRequestSchema } from './monitoring.js';
