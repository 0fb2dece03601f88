import { buildAlertItems, summarizeItems } from '@certleaf/domain';
import { screen } from '@testing-library/react-native';

import { ApiError } from '../../../src/domain/errors/ApiError.js';
import { buildCertificate, buildEvent } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { renderCertificateScreen } from './support/renderCertificateScreen.js';
import { pressLabel } from './support/userActions.js';

const PROBLEM_TEXT = {
  shortTitle: 'Not logged',
  title: 'Missing from the transparency logs',
  hint: 'Ask your certificate authority to reissue it.',
};

const certificate = buildCertificate();
const unknownEvent = buildEvent(certificate, {
  type: 'issuerChanged',
  summary: 'The issuer has changed',
});

test('an unknown alert type is listed with the backend’s summary', async () => {
  await renderApp({
    certificates: [certificate],
    events: [unknownEvent],
    route: { name: 'Alerts' },
  });

  expect(screen.getByText(unknownEvent.summary)).toBeOnTheScreen();
});

test('an unknown alert type is counted last in a summary', () => {
  const events = [unknownEvent, buildEvent(certificate)];

  expect(summarizeItems(buildAlertItems({ events, certificates: [] }))).toBe(
    '2 alerts (1 expiring, 1 with an update)',
  );
});

test.each(['Details', 'Renewal'])(
  '%s shows an unknown finding with the backend’s hint',
  async routeName => {
    await renderCertificateScreen(routeName, {
      installation: { proOwned: true },
      certificate: {
        findings: ['notLogged'],
        problemTextByCode: { notLogged: PROBLEM_TEXT },
      },
    });

    expect(screen.getByText(PROBLEM_TEXT.hint)).toBeOnTheScreen();
  },
);

test('a check that failed for an unknown reason is listed as an error', async () => {
  await renderApp({
    certificates: [
      buildCertificate({
        failureReason: 'proxy',
        consecutiveFailureCount: 1,
        problemTextByCode: {
          proxy: { ...PROBLEM_TEXT, shortTitle: 'Proxy failed' },
        },
      }),
    ],
  });

  expect(screen.getByLabelText(/Error.*Proxy failed/)).toBeOnTheScreen();
});

test('an unknown error reason shows the backend’s message', async () => {
  const message = 'Checks resume at 12:00 UTC.';
  await renderCertificateScreen('Details', {
    handlers: {
      checkNow: () => Promise.reject(new ApiError('maintenance', message)),
    },
  });

  await pressLabel('Check now');

  expect(screen.getByText(message, { exact: false })).toBeOnTheScreen();
});
