export * from './fields.js';
export * from './functions.js';
export { addCertificateRequestSchema } from './monitoring.js';
