import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
  getAuthUrl,
  getFunctionsUrl,
} from '../emulators.js';

/** A callable's error response. code is an HttpsError code, such as "not-found". */
export class CallError extends Error {
  constructor({ status, message, details }) {
    super(message);
    this.name = 'CallError';
    this.code = status.toLowerCase().replaceAll('_', '-');
    this.reason = details?.reason;
    this.details = details;
  }
}

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.headers.get('Content-Type')?.includes('json')) {
    throw new Error(
      `POST ${url} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

/** Calls a function on the emulator. The dev-only functions need no idToken. */
export async function callFunction(functionName, data = {}, idToken = null) {
  const { result, error } = await postJson(
    `${getFunctionsUrl()}/${functionName}`,
    { data },
    idToken ? { Authorization: `Bearer ${idToken}` } : {},
  );
  if (error) {
    throw new CallError(error);
  }
  return result;
}

/** Returns the client of a new installation. */
export async function signInAnonymously() {
  const { localId, idToken } = await postJson(
    `${getAuthUrl()}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=dev`,
    { returnSecureToken: true },
  );
  return {
    uid: localId,
    idToken,
    callFunction: (functionName, data) =>
      callFunction(functionName, data, idToken),
  };
}

export async function clearFirestore(projectId) {
  const url = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) {
    throw new Error(`DELETE ${url} returned ${response.status}`);
  }
}
