import { act, screen } from '@testing-library/react-native';

import { queueEdit } from '../../../src/application/sync/queueEdit.js';
import { createErrorHandler } from '../support/handlers.js';
import { loseNextResponse } from '../support/loseNextResponse.js';
import { buildCertificate } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { enterText, pressLabel, pressText } from './support/userActions.js';

const certificate = buildCertificate({
  host: 'shpo.example.com',
  label: 'Storefront',
  tags: ['Acme'],
});
const otherCertificate = buildCertificate({
  host: 'example.net',
  tags: ['EU'],
});

async function openForm() {
  await pressLabel('More actions');
  await pressText('Edit certificate');
}

async function renderForm(options) {
  const app = await renderApp({
    certificates: [certificate, otherCertificate],
    route: { name: 'Details', params: { certificateId: certificate.id } },
    ...options,
  });
  await openForm();
  return app;
}

test('a new endpoint and label are saved together', async () => {
  const { backend, getCurrentRoute } = await renderForm();
  await enterText('Domain or URL', 'shop.example.com:8443');
  await enterText('Connect to', 'Origin.example.com');
  await enterText('Label', 'Origin');

  await pressLabel('Check and save');

  expect(backend.records.certificates[0]).toMatchObject({
    id: certificate.id,
    host: 'shop.example.com',
    port: 8443,
    connectHost: 'origin.example.com',
    label: 'Origin',
  });
  expect(getCurrentRoute().name).toBe('Details');
});

test('a label and tags are saved offline, and need no check', async () => {
  const { backend, setOnline } = await renderForm();
  await setOnline(false);
  await enterText('Label', '');
  await pressLabel('Acme');
  await pressLabel('EU');

  await pressLabel('Save');
  await setOnline(true);

  expect(backend.records.certificates[0]).toMatchObject({
    label: null,
    tags: ['EU'],
  });
  expect(backend.getRequests('updateEndpoint')).toEqual([]);
});

test('a new endpoint waits for a queued accepted finding of the old one', async () => {
  const { backend, services } = await renderForm({
    handlers: { updateCertificates: createErrorHandler('serverError') },
  });
  await act(() =>
    queueEdit(services, 'updateCertificates', {
      certificateIds: [certificate.id],
      acceptedFindings: ['selfSigned'],
    }),
  );
  await pressLabel('Use 8443');

  await pressLabel('Check and save');

  expect(backend.getRequests('updateEndpoint')).toEqual([]);
  expect(screen.getByTestId('snackbar')).toHaveTextContent(/had a problem/);
});

test('a new endpoint cannot be saved offline', async () => {
  const { setOnline } = await renderForm();
  await setOnline(false);

  await pressLabel('Use 8443');

  expect(screen.getByLabelText('Check and save')).toBeDisabled();
});

test.each([
  ['Domain or URL', 'example.net', /^You’re already watching/],
  ['Connect to', '10.0.0.5', /^Not publicly reachable/],
  ['Connect to', 'origin.example.com:8443', /^Leave out the port/],
])('%s "%s" is rejected with its cause', async (label, text, expected) => {
  const { backend } = await renderForm();
  await enterText(label, text);

  await pressLabel('Check and save');

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(backend.getRequests('updateEndpoint')).toEqual([]);
});

test('a connectHost that the backend refuses has its error in place of its hint', async () => {
  await renderForm({
    handlers: {
      updateEndpoint: createErrorHandler('notPublic', { field: 'connectHost' }),
    },
  });
  await enterText('Connect to', 'intranet.example.com');

  await pressLabel('Check and save');

  expect(screen.getByText(/^Not publicly reachable/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Checks this server/)).toBeNull();
});

test('a retry after a lost response saves the rest', async () => {
  const { backend, syncNow } = await renderForm();
  await enterText('Domain or URL', 'shop.example.com');
  await enterText('Label', 'Shop');
  loseNextResponse(backend, 'updateEndpoint');
  await pressLabel('Check and save');
  await syncNow();

  await pressLabel('Save');

  expect(backend.records.certificates[0]).toMatchObject({
    host: 'shop.example.com',
    label: 'Shop',
  });
});

test('the form reopens with the saved label, not an abandoned one', async () => {
  const { goBack } = await renderForm();
  await enterText('Label', 'Abandoned');
  await goBack();
  await pressLabel('Discard');

  await openForm();

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Storefront');
});
