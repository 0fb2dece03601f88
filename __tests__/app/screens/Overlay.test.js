import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderSettings } from './support/renderSettings.js';
import { pressLabel } from './support/userActions.js';

test('an open sheet hides the screen behind it from screen readers', async () => {
  await renderSettings();

  await pressLabel('Add reminder');

  expect(screen.getByText('New reminder')).toBeOnTheScreen();
  expect(screen.queryByText('Free plan')).toBeNull();
});

test('an open sheet does not cover a screen that a notification opens', async () => {
  const { openRoute } = await renderSettings();
  await pressLabel('Add reminder');

  await openRoute('Alerts');

  expect(screen.queryByText('New reminder')).toBeNull();
});

test('Android’s back button closes the sheet and does not navigate', async () => {
  await renderSettings();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const platformMock = jest.replaceProperty(Platform, 'OS', 'android');
  await pressLabel('Add reminder');
  platformMock.restore();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(screen.queryByText('New reminder')).toBeNull();
});
