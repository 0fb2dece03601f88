import { screen } from '@testing-library/react-native';

import { getPrintedHtml } from '../../../dev/fakes/printer.js';
import { createErrorHandler } from '../support/handlers.js';
import { buildCertificate } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { chooseOption, getRowNames } from './support/renderList.js';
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

/** Renders one certificate per entry of fieldsByName, with PRO. */
function renderHosts(fieldsByName) {
  return renderHealth({
    installation: { proOwned: true },
    certificates: Object.entries(fieldsByName).map(([name, fields]) =>
      buildCertificate({ host: `${name}.example.org`, ...fields }),
    ),
  });
}

test('shows the counts and the expiry distribution', async () => {
  await renderHealth();

  expect(screen.getByText('1 needs attention')).toBeVisible();
  expect(screen.getByLabelText('1 OK')).toBeVisible();
  expect(screen.getByLabelText('31–60: 1 certificate')).toBeVisible();
});

test.each([
  ['1 Expired', ['old']],
  ['Past: 2 certificates', ['old', 'paused']],
  ['*.example.org, Expires in 5 days, 2 hosts', ['a', 'b']],
])('"%s" lists %j', async (label, expected) => {
  await renderHosts({
    a: { daysLeft: 5, leafName: '*.example.org' },
    b: { daysLeft: 5, leafName: '*.example.org' },
    old: { daysLeft: -3 },
    paused: { daysLeft: -9, paused: true },
  });

  await pressLabel(label);

  expect(getRowNames()).toEqual(expected);
});

test('a priority issue opens its details', async () => {
  const app = await renderHealth();

  await pressLabel(/^old.test:443/);

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'Details',
    params: { certificateId: EXPIRED_CERTIFICATE.id },
  });
});

test('"See 1 more" lists the priority issues by urgency, whatever the sort', async () => {
  const app = await renderHosts({
    a: { daysLeft: 20 },
    b: { daysLeft: 5 },
    c: { daysLeft: 4 },
    d: { daysLeft: 3 },
    e: { daysLeft: 2 },
    f: { daysLeft: 1 },
    g: { failureReason: 'timeout' },
  });
  await app.openRoute('Certificates');
  await chooseOption(/^Sort by:/, 'Domain');
  await app.openRoute('Health');

  await pressText('See 1 more in the list');

  expect(getRowNames()).toEqual(['g', 'f', 'e', 'd', 'c', 'b']);
});

test('without tags, there is no tag filter', async () => {
  await renderHealth();

  expect(screen.queryByLabelText(/^Filter by tag/)).toBeNull();
});

describe('with a tag chosen', () => {
  let sharedFiles;
  beforeEach(async () => {
    const { services } = await renderHosts({
      cafe: { daysLeft: -3, tags: ['Café/Bar'] },
      birch: { daysLeft: -3, tags: ['Birch'] },
    });
    sharedFiles = services.files.sharedFiles;
    await chooseOption(/^Filter by tag/, 'Café/Bar');
  });

  test('a count lists only its certificates', async () => {
    await pressLabel('1 Expired');

    expect(getRowNames()).toEqual(['cafe']);
  });

  test('the CSV has only its certificates', async () => {
    await pressLabel('Share report');
    await pressText('CSV spreadsheet');

    const [{ fileName, text }] = sharedFiles;
    expect(fileName).toBe('certleaf-status-Café-Bar-2027-01-09.csv');
    expect(text.match(/\w+(?=\.example\.org)/g)).toEqual(['cafe']);
  });

  test('the PDF has only its certificates', async () => {
    await pressLabel('Share report');
    await pressText('PDF report');
    await pressLabel('Share PDF');

    const html = getPrintedHtml(sharedFiles[0].uri);
    expect(html).toContain('cafe.example.org');
    expect(html).not.toMatch(/birch/i);
  });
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
