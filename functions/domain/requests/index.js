export * from './callables.js';
export * from './fields.js';
