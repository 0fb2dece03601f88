export * from './attempts.js';
export * from './heldFailures.js';
