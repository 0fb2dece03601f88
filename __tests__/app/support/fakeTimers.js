/* eslint-env jest */
import { act } from '@testing-library/react-native';

/** Fakes the timers until the test ends; waitFor and findBy advance them. */
export function installFakeTimers() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
