import { screen } from '@testing-library/react-native';

import { createErrorHandler } from '../support/handlers.js';
import { buildCertificate } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { enterText, pressLabel } from './support/userActions.js';

async function renderForm(input, options) {
  const app = await renderApp({
    route: { name: 'AddCertificate' },
    ...options,
  });
  await enterText('Domain or URL', input);
  return app;
}

test('a pasted URL is saved as its host and port, with the label', async () => {
  const { backend } = await renderForm('https://Shop.Example.com:8443/cart');
  await enterText('Label', ' Client A ');

  await pressLabel('Check and add');

  expect(backend.getRequests('addCertificate')).toMatchObject([
    { host: 'shop.example.com', port: 8443, label: 'Client A' },
  ]);
});

test('saving returns to the list', async () => {
  const { getCurrentRoute } = await renderForm('example.org');

  await pressLabel('Check and add');

  expect(getCurrentRoute().name).toBe('Certificates');
});

test('a port in the input fills the port field', async () => {
  await renderForm('example.org:8443');

  expect(screen.getByLabelText('Port')).toHaveDisplayValue('8443');
});

test('a port chip overrides the port in the input', async () => {
  await renderForm('example.org:8443');

  await pressLabel('Use 993');

  expect(screen.getByText('Will watch example.org:993')).toBeOnTheScreen();
});

test.each([
  ['Domain or URL', '', /^Enter a domain/],
  ['Domain or URL', 'printer.local', /^Not publicly reachable/],
  ['Domain or URL', '192.168.1.10', /^Not publicly reachable/],
  ['Domain or URL', '*.example.org', /^A wildcard/],
  ['Domain or URL', 'EXAMPLE.org', /^You’re already watching/],
  ['Port', '65536', /^The port must be/],
  ['Label', 'x'.repeat(81), /^Use at most 80/],
])('%s "%s" is rejected with its cause', async (label, text, expected) => {
  const { backend } = await renderForm('example.net', {
    certificates: [buildCertificate()],
  });
  await enterText(label, text);

  await pressLabel('Check and add');

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(backend.getRequests('addCertificate')).toEqual([]);
});

test('a name that the backend finds private is rejected under its field', async () => {
  await renderForm('intranet.example.org', {
    handlers: { addCertificate: createErrorHandler('notPublic') },
  });

  await pressLabel('Check and add');

  expect(screen.getByText(/^Not publicly reachable/)).toBeOnTheScreen();
});

test('a retry after a failure repeats the same id', async () => {
  const { backend } = await renderForm('example.org', {
    handlers: { addCertificate: createErrorHandler('serverError') },
  });
  await pressLabel('Check and add');

  await pressLabel('Check and add');

  const [firstRequest, secondRequest] = backend.getRequests('addCertificate');
  expect(secondRequest).toEqual({ ...firstRequest, id: expect.any(String) });
  expect(secondRequest.id).toBe(firstRequest.id);
});

test('leaving with typed input asks first', async () => {
  const { goBack, getCurrentRoute } = await renderForm('example.org');

  await goBack();

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('AddCertificate');
});
