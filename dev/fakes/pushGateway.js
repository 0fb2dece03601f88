export const FAKE_PUSH_TOKEN = 'dev-push-token';

function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => Promise.all([...listeners].map(listener => listener(value))),
  };
}

/**
 * A PushGateway that emits FAKE_PUSH_TOKEN and then each of scriptedMessages
 * when it is registered. emitToken and emitMessage emit more at any time.
 */
export function createFakePushGateway({ scriptedMessages = [] } = {}) {
  const tokenEmitter = createEmitter();
  const messageEmitter = createEmitter();

  async function register() {
    await tokenEmitter.emit(FAKE_PUSH_TOKEN);
    for (const message of scriptedMessages) {
      await messageEmitter.emit(message);
    }
  }

  return {
    register,
    onToken: tokenEmitter.addListener,
    onMessage: messageEmitter.addListener,
    emitToken: tokenEmitter.emit,
    emitMessage: messageEmitter.emit,
  };
}
