import { HOUR_MS } from '@certleaf/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  createFakePrinter,
  getPrintedHtml,
} from '../../../dev/fakes/printer.js';
import { buildCertificate } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { pressLabel } from './support/userActions.js';

const CERTIFICATE = buildCertificate({ host: 'shop.example.org' });
const ONE_CERTIFICATE = { certificateId: CERTIFICATE.id };

function renderReport({ params, ...options } = {}) {
  return renderApp({
    route: { name: 'Report', params },
    installation: { proOwned: true },
    certificates: [CERTIFICATE, buildCertificate({ host: 'api.example.org' })],
    ...options,
  });
}

test.each([
  ['one certificate', ONE_CERTIFICATE, 'shop.example.org', 'Trust anchor'],
  ['all certificates', undefined, 'health-report', 'api.example.org:443'],
])(
  'the report on %s is shared as a named PDF',
  async (_, params, fileSubject, expectedText) => {
    const { services } = await renderReport({ params });

    await pressLabel('Share PDF');

    const [{ uri, ...file }] = services.files.sharedFiles;
    expect(file).toEqual({
      fileName: `certleaf-${fileSubject}-2027-01-09.pdf`,
      mimeType: 'application/pdf',
    });
    expect(getPrintedHtml(uri)).toContain(expectedText);
  },
);

test.each([
  ['one certificate', ONE_CERTIFICATE],
  ['all certificates', undefined],
])('a sync does not print the report on %s again', async (_, params) => {
  const { services, syncNow } = await renderReport({ params });
  jest.spyOn(services.printer, 'printToPdf');
  services.clock.advance(HOUR_MS);

  await syncNow();

  expect(services.printer.printToPdf).not.toHaveBeenCalled();
});

test('the report on a selection leaves the other certificates out', async () => {
  const { services } = await renderReport({ route: null });
  fireEvent(screen.getByLabelText(/^shop.example.org/), 'longPress');
  await pressLabel('PDF report of the selection');

  await pressLabel('Share PDF');

  const html = getPrintedHtml(services.files.sharedFiles[0].uri);
  expect(html).toContain('shop.example.org');
  expect(html).not.toContain('api.example.org');
});

test('a failed print can be tried again', async () => {
  const printer = createFakePrinter();
  jest.spyOn(printer, 'printToPdf').mockRejectedValueOnce(new Error('ENOSPC'));
  await renderReport({ adapters: { printer } });

  await pressLabel('Try again');

  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
});

test('the PDF can still be shared when its preview fails', async () => {
  await renderReport();

  fireEvent(screen.getByTestId('pdf-view'), 'error');

  expect(screen.getByText('Can’t show a preview')).toBeOnTheScreen();
  expect(screen.getByLabelText('Share PDF')).toBeEnabled();
});

test('a failed share is shown', async () => {
  const { services } = await renderReport();
  jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('EIO'));

  await pressLabel('Share PDF');

  expect(screen.getByText(/^Couldn’t share the report/)).toBeOnTheScreen();
});

test('offline, the report on all certificates uses the cache', async () => {
  await renderReport({ isOnline: false });

  expect(screen.getByText(/shows the last synced results/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Share PDF')).toBeEnabled();
});

test('offline, a certificate with no cached snapshot has no report', async () => {
  await renderReport({ params: ONE_CERTIFICATE, isOnline: false });

  expect(screen.getByText('Couldn’t load the certificate')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Share PDF')).toBeNull();
});

test('an empty list has nothing to report', async () => {
  await renderReport({ certificates: [] });

  expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
});

test('the report is locked without PRO', async () => {
  await renderReport({ installation: { proOwned: false } });

  expect(screen.getByText('Part of Certleaf PRO')).toBeOnTheScreen();
  expect(screen.queryByTestId('pdf-view')).toBeNull();
});
