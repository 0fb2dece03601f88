// The app's dev entries import this file, so it uses no Node module.
// The ports are also set in firebase.dev.json.
export const PROJECT_ID = 'demo-certleaf';
const REGION = 'us-central1';
export const EMULATOR_HOST = '127.0.0.1';
export const EMULATOR_PORTS = { auth: 9099, functions: 5001, firestore: 8080 };

export function getAuthUrl(host = EMULATOR_HOST) {
  return `http://${host}:${EMULATOR_PORTS.auth}`;
}

export function getFunctionsUrl(host = EMULATOR_HOST) {
  return `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/${REGION}`;
}
