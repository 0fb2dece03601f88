import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const FETCH_CONFIG = {
  // Minutes. The system treats it as a lower bound.
  minimumFetchInterval: 30,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/**
 * A PushGateway with no push vendor: it yields no token, and emits a message
 * whenever the system grants background time, so that the listener polls the
 * backend. Call this while the entry point loads, because it registers the
 * headless task.
 */
export function createPushGateway() {
  const messageListeners = new Set();

  async function runFetchTask(taskId) {
    // Android also runs the task while the app is open.
    const message = {
      type: 'poll',
      isForeground: AppState.currentState === 'active',
    };
    try {
      await Promise.all(
        [...messageListeners].map(listener => listener(message)),
      );
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  async function register() {
    // On iOS, configure rejects while Background App Refresh is turned off.
    // Android keeps the job of a restricted app, and runs it once allowed.
    if (
      Platform.OS === 'android' ||
      (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE
    ) {
      await BackgroundFetch.configure(
        FETCH_CONFIG,
        runFetchTask,
        BackgroundFetch.finish,
      );
    }
  }

  function onMessage(listener) {
    messageListeners.add(listener);
    return () => messageListeners.delete(listener);
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runFetchTask(taskId),
  );

  return { register, onToken: () => () => {}, onMessage };
}
