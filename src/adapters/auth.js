import { MINUTE_MS, SECOND_MS } from '@certleaf/domain';
import axios from 'axios';
import { signInAnonymously } from 'firebase/auth';
import pLimit from 'p-limit';

const REFRESH_TOKEN_KEY = 'certleaf/refreshToken';
const TOKEN_URL = 'https://securetoken.googleapis.com/v1/token';
const TOKEN_TIMEOUT_MS = 20 * SECOND_MS;
const TOKEN_EXPIRY_MARGIN_MS = 5 * MINUTE_MS;

const DELETED_ACCOUNT_CODES = [
  'INVALID_REFRESH_TOKEN',
  'TOKEN_EXPIRED',
  'USER_NOT_FOUND',
];

/**
 * The installation's anonymous account. A new uid would orphan all of its cloud
 * data, so one is created only when the last account no longer exists.
 *
 * At start-up, the Firebase SDK discards its user on any HTTP error from the Auth
 * service, such as a 503. A stored copy of the refresh token recovers the uid.
 * A second copy, in identityStorage, recovers it on a restored or new phone.
 */
export function createAuth({
  crashReporter,
  firebaseAuth,
  identityStorage,
  storage,
  tokenUrl = TOKEN_URL,
}) {
  // A debug build must not replace the identity of the release on the same phone.
  const identityKey = firebaseAuth.app.options.projectId;
  const runExclusively = pLimit(1);
  let recoveredToken = { idToken: null, refreshAt: 0 };
  let savedRefreshToken = null;

  /** Returns null when the account of refreshToken was deleted. */
  async function exchangeRefreshToken(refreshToken) {
    if (Date.now() < recoveredToken.refreshAt) {
      return recoveredToken.idToken;
    }
    try {
      const { data } = await axios.post(
        tokenUrl,
        `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
        {
          params: { key: firebaseAuth.config.apiKey },
          timeout: TOKEN_TIMEOUT_MS,
        },
      );
      recoveredToken = {
        idToken: data.id_token,
        refreshAt:
          Date.now() + data.expires_in * SECOND_MS - TOKEN_EXPIRY_MARGIN_MS,
      };
      return recoveredToken.idToken;
    } catch (error) {
      if (
        DELETED_ACCOUNT_CODES.includes(error.response?.data?.error?.message)
      ) {
        return null;
      }
      throw error;
    }
  }

  /** A failure blocks no call, and the next launch saves again. */
  async function saveRefreshToken(refreshToken) {
    if (refreshToken !== savedRefreshToken) {
      savedRefreshToken = refreshToken;
      await Promise.all([
        storage.setItem(REFRESH_TOKEN_KEY, refreshToken),
        identityStorage.setItem(identityKey, refreshToken),
      ]).catch(crashReporter.reportError);
    }
  }

  async function getUserIdToken(user) {
    await saveRefreshToken(user.refreshToken);
    return user.getIdToken();
  }

  /** Returns null when no account is stored, or the stored one was deleted. */
  async function recoverIdToken() {
    const refreshToken =
      (await storage.getItem(REFRESH_TOKEN_KEY)) ??
      (await identityStorage.getItem(identityKey));
    const idToken = refreshToken
      ? await exchangeRefreshToken(refreshToken)
      : null;
    if (idToken !== null) {
      await saveRefreshToken(refreshToken);
    }
    return idToken;
  }

  async function getIdToken() {
    await firebaseAuth.authStateReady();
    if (firebaseAuth.currentUser !== null) {
      return getUserIdToken(firebaseAuth.currentUser);
    }
    return (
      (await recoverIdToken()) ??
      getUserIdToken((await signInAnonymously(firebaseAuth)).user)
    );
  }

  // Concurrent first calls would each create an account.
  return { getIdToken: () => runExclusively(getIdToken) };
}
