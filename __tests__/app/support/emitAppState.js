/* eslint-env jest */
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

// Forgets the listeners of the apps that earlier tests rendered.
beforeEach(() => {
  AppState.addEventListener.mockClear();
});

/** Tells every listener of the preset's AppState mock about appState. */
export function emitAppState(appState) {
  return act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener(appState);
    }
  });
}
