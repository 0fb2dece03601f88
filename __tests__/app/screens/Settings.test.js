import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createErrorHandler } from '../support/handlers.js';
import { renderSettings } from './support/renderSettings.js';
import {
  enterText,
  pressLabel,
  pressText,
  setSwitch,
} from './support/userActions.js';

async function saveDay(text) {
  await enterText('Days before expiry', text);
  await pressLabel('Save reminder');
}

function waitForSettings(backend, expected) {
  return waitFor(() =>
    expect(backend.records.settings).toMatchObject(expected),
  );
}

test('an added reminder day is saved in descending order', async () => {
  const { backend } = await renderSettings();
  await pressLabel('Add reminder');

  await saveDay('10');

  await waitForSettings(backend, { reminderDays: [30, 14, 10, 7, 3, 1] });
});

test('"Only if renewal is late" is saved', async () => {
  const { backend } = await renderSettings();

  await setSwitch('Only if renewal is late', true);

  await waitForSettings(backend, { autoRenewEnabled: true });
});

test('the check interval is saved', async () => {
  const { backend } = await renderSettings();
  await pressText('Check healthy sites');

  await pressLabel('Every 6 hours');

  await waitForSettings(backend, { checkIntervalHours: 6 });
});

test('a changed reminder day replaces the old one', async () => {
  const { backend } = await renderSettings();
  await pressLabel('Reminder 30 days before expiry');

  await pressLabel('Use 45 days');
  await pressLabel('Save reminder');

  await waitForSettings(backend, { reminderDays: [45, 14, 7, 3, 1] });
});

test('removing the last reminder day shows a warning', async () => {
  const { backend } = await renderSettings({ settings: { reminderDays: [7] } });
  await pressLabel('Reminder 7 days before expiry');

  await pressLabel('Remove reminder');

  await waitForSettings(backend, { reminderDays: [] });
  expect(screen.getByText(/you get no warning/)).toBeOnTheScreen();
});

test('an invalid day shows its error and saves nothing', async () => {
  const { services } = await renderSettings();
  await pressLabel('Add reminder');

  await saveDay('366');

  expect(
    screen.getByText('Enter a whole number from 1 to 365.'),
  ).toBeOnTheScreen();
  expect(services.localStore.getOptimisticData().queuedEdits).toEqual([]);
});

test('with ten days, the limit is shown in place of Add', async () => {
  await renderSettings({
    settings: { reminderDays: [10, 9, 8, 7, 6, 5, 4, 3, 2, 1] },
  });

  expect(screen.queryByLabelText('Add reminder')).toBeNull();
  expect(screen.getByText(/up to 10 days/)).toBeOnTheScreen();
});

test('the expiry-day switch saves expiryDayAlert', async () => {
  const { backend } = await renderSettings();

  await setSwitch('Alert on the expiry day', false);

  await waitForSettings(backend, { expiryDayAlert: false });
});

test('the failure sheet saves failAlertAfter', async () => {
  const { backend } = await renderSettings();
  await pressText('After 3 failed checks in a row');

  await pressLabel('After the first failed check');

  await waitForSettings(backend, { failAlertAfter: 1 });
});

test('a rejected change is undone with a message', async () => {
  await renderSettings({
    handlers: { updateSettings: createErrorHandler('invalidRequest') },
  });

  await setSwitch('Alert on the expiry day', false);

  expect(
    await screen.findByText('Couldn’t change your alert settings'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Alert on the expiry day')).toBeChecked();
});

test('About shows the version and what the app does not replace', async () => {
  await renderSettings();

  expect(screen.getByText('Certleaf 1.2.3')).toBeOnTheScreen();
  expect(
    screen.getByText(/doesn’t replace a certificate authority/),
  ).toBeOnTheScreen();
});

test('About opens the privacy policy', async () => {
  const { services } = await renderSettings();

  await pressLabel('Privacy policy');

  expect(Linking.openURL).toHaveBeenCalledWith(services.privacyPolicyUrl);
});
