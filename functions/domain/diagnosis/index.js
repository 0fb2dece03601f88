export * from './addresses.js';
export * from './caa.js';
export * from './describeProblems.js';
export * from './expiryFindings.js';
export * from './findings.js';
export * from './ports.js';
export * from './probeResult.js';
export * from './sanMatch.js';
