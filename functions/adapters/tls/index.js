export { createProber } from './createProber.js';
