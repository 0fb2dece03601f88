import { SECOND_MS } from '@certleaf/domain';
import { screen } from '@testing-library/react-native';

import { advanceTimers } from '../support/fakeTimers.js';
import { createErrorHandler } from '../support/handlers.js';
import { loseNextResponse } from '../support/loseNextResponse.js';
import { NOW_MS } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { receiveTransfer, RECOVERY_CODE } from '../support/transfer.js';
import { enterText, pressLabel, pressText } from './support/userActions.js';

const PROGRESS = { movedCount: 1, documentCount: 4 };

test.each([
  ['Recovery code', 'Create recovery code'],
  ['I have a recovery code', 'Move my setup here'],
])('"%s" in Settings leads to "%s"', async (title, expectedLabel) => {
  await renderApp({ route: { name: 'Settings' } });

  await pressText(title);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a launch during a transfer shows its progress and not the first launch', async () => {
  await renderApp({
    handlers: {
      getInstallation: createErrorHandler('transferInProgress', PROGRESS),
    },
  });

  expect(screen.getByText(/^25% so far/)).toBeOnTheScreen();
  expect(screen.queryByText('Add your first domain')).toBeNull();
});

describe('Recovery code', () => {
  const WITH_CODE = { installation: { recoveryCodeCreatedAt: NOW_MS } };

  function renderRecoveryCode(options) {
    return renderApp({
      route: { name: 'RecoveryCode' },
      handlers: { createRecoveryCode: () => ({ recoveryCode: RECOVERY_CODE }) },
      ...options,
    });
  }

  test('Save shares the new code', async () => {
    const { services } = await renderRecoveryCode();
    await pressLabel('Create recovery code');

    await pressLabel('Save');

    expect(services.files.sharedFiles).toEqual([
      { text: `Certleaf recovery code\n${RECOVERY_CODE}` },
    ]);
  });

  test('going back asks while the code is shown', async () => {
    const { goBack } = await renderRecoveryCode();
    await pressLabel('Create recovery code');

    await goBack();

    expect(screen.getByText('Leave without your code?')).toBeOnTheScreen();
  });

  test('an existing code is not replaced without a confirmation', async () => {
    const { backend } = await renderRecoveryCode(WITH_CODE);

    await pressLabel('Create a new code');

    expect(backend.getRequests('createRecoveryCode')).toEqual([]);
  });

  test('a lost response warns that the old code may be replaced', async () => {
    const { backend } = await renderRecoveryCode(WITH_CODE);
    loseNextResponse(backend, 'createRecoveryCode');
    await pressLabel('Create a new code');

    await pressLabel('Replace');

    expect(screen.getByText(/old code may no longer work/)).toBeOnTheScreen();
  });
});

describe('I have a recovery code', () => {
  async function renderTransfer(handlers = {}) {
    const app = await renderApp({ installation: null });
    await pressLabel('I have a recovery code');
    Object.assign(app.backend.handlers, {
      transferInstallation: () => receiveTransfer(app.backend),
      ...handlers,
    });
    return app;
  }

  async function submitCode(text = RECOVERY_CODE) {
    await enterText('Your recovery code', text);
    await pressLabel('Move my setup here');
  }

  test('accepts any letter case and spacing', async () => {
    await renderTransfer();

    await submitCode(RECOVERY_CODE.toLowerCase().replaceAll('-', '  '));

    expect(screen.getByText(/^1 certificate and everything/)).toBeOnTheScreen();
  });

  test('names the length of an incomplete code', async () => {
    await renderTransfer();

    await submitCode(RECOVERY_CODE.slice(0, -1));

    expect(screen.getByText(/This one has 31/)).toBeOnTheScreen();
  });

  test.each([
    ['invalidRecoveryCode', /No setup has this code/],
    ['installationNotEmpty', /This phone has its own setup/],
    ['rateLimited', /too many requests/],
  ])('explains %s', async (reason, expectedText) => {
    await renderTransfer({ transferInstallation: createErrorHandler(reason) });

    await submitCode();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('succeeds when the response is lost', async () => {
    const { backend } = await renderTransfer();
    loseNextResponse(backend, 'transferInstallation');

    await submitCode();

    expect(screen.getByText('Your setup is here')).toBeOnTheScreen();
  });

  describe.each([
    ['is pending', () => new Promise(() => {})],
    ['was killed', createErrorHandler('serverError')],
  ])('when the request %s', (_, transferInstallation) => {
    async function startTransfer() {
      const app = await renderTransfer({ transferInstallation });
      const getInstallation = jest
        .spyOn(app.backend.handlers, 'getInstallation')
        .mockImplementation(createErrorHandler('transferInProgress', PROGRESS));
      await submitCode();
      await advanceTimers(SECOND_MS);
      return { ...app, getInstallation };
    }

    test('shows the progress and no error', async () => {
      await startTransfer();

      expect(screen.getByLabelText('Moved so far')).toHaveAccessibilityValue({
        now: 25,
      });
      expect(screen.queryByText(/Try again/)).toBeNull();
    });

    test('ends when the backend has finished', async () => {
      const { backend, getInstallation } = await startTransfer();

      getInstallation.mockRestore();
      receiveTransfer(backend);
      await advanceTimers(2 * SECOND_MS);

      expect(screen.getByText('Your setup is here')).toBeOnTheScreen();
    });
  });

  test("says that nothing changed for this phone's own code", async () => {
    await renderApp({
      route: { name: 'Transfer' },
      handlers: { transferInstallation: () => ({}) },
    });

    await submitCode();

    expect(screen.getByText('This setup is already here')).toBeOnTheScreen();
  });
});
