import { selectionAsync } from 'expo-haptics';

export function createHaptics() {
  return { playSelection: () => selectionAsync() };
}
