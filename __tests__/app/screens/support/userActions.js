import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses the control with this accessibility label, and lets the fakes settle. */
export function pressLabel(label) {
  return fireEventAsync.press(screen.getByLabelText(label));
}

/** Like pressLabel, for a control that its text names. */
export function pressText(text) {
  return fireEventAsync.press(screen.getByText(text));
}

export function enterText(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export function setSwitch(label, value) {
  return fireEventAsync(screen.getByLabelText(label), 'valueChange', value);
}
