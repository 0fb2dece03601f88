import { startBackend } from '../backend/index.js';
import { getAuthUrl, getFunctionsUrl } from '../emulators.js';

await startBackend({ printLogs: true });

console.log(`
The backend is ready. Press Ctrl-C to stop it.
  Auth       ${getAuthUrl()}
  Functions  ${getFunctionsUrl()}
`);
