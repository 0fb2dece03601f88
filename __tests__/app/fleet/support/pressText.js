import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses the control that shows text, and lets the fakes settle. */
export function pressText(text) {
  return fireEventAsync.press(screen.getByText(text));
}
