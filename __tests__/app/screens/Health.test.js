import { screen } from '@testing-library/react-native';

import { createErrorHandler } from '../support/handlers.js';
import { buildCertificate } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { pressLabel, pressText } from './support/userActions.js';

const EXPIRED_CERTIFICATE = buildCertificate({
  host: 'old.test',
  daysLeft: -3,
});

function renderHealth(options) {
  return renderApp({
    route: { name: 'Health' },
    certificates: [buildCertificate(), EXPIRED_CERTIFICATE],
    ...options,
  });
}

test('shows the counts and the expiry distribution', async () => {
  await renderHealth();

  expect(screen.getByText('1 needs attention')).toBeVisible();
  expect(screen.getByLabelText('1 OK')).toBeVisible();
  expect(screen.getByLabelText('31–60: 1 certificate')).toBeVisible();
});

test('a count opens the list filtered by its status', async () => {
  await renderHealth();

  await pressLabel('1 Expired');

  expect(screen.getByLabelText(/^old.test:443/)).toBeVisible();
  expect(screen.queryByLabelText(/^example.org:443/)).toBeNull();
});

test('a priority issue opens its details', async () => {
  const app = await renderHealth();

  await pressLabel(/^old.test:443/);

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'Details',
    params: { certificateId: EXPIRED_CERTIFICATE.id },
  });
});

test('a long priority list links to the rest', async () => {
  const certificates = Array.from({ length: 10 }, (_, index) =>
    buildCertificate({ port: index + 1, daysLeft: 1 }),
  );
  await renderHealth({ certificates });

  expect(screen.getByText('See 5 more in the list')).toBeVisible();
});

test('the share sheet exports the status as CSV', async () => {
  const { services } = await renderHealth();

  await pressLabel('Share report');
  await pressText('CSV spreadsheet');

  expect(services.files.sharedFiles).toEqual([
    {
      fileName: expect.stringMatching(/^certleaf-status-2027-01-\d\d\.csv$/),
      mimeType: 'text/csv',
      text: expect.stringContaining('"old.test",443,,"Expired"'),
    },
  ]);
});

test.each([
  [false, 'Store'],
  [true, 'Report'],
])('with proOwned %s, the PDF report opens %s', async (proOwned, routeName) => {
  const app = await renderHealth({ installation: { proOwned } });

  await pressLabel('Share report');
  await pressText('PDF report');

  expect(app.getCurrentRoute().name).toBe(routeName);
});

test('the empty state leads to Add', async () => {
  const app = await renderHealth({ certificates: [] });

  await pressText('Add domain');

  expect(app.getCurrentRoute().name).toBe('AddCertificate');
});

test('a failed first sync shows an error, not an empty report', async () => {
  const getInstallation = createErrorHandler('serverError');
  await renderHealth({ isSynced: false, handlers: { getInstallation } });

  expect(screen.getByText('Couldn’t load the report')).toBeVisible();
});
