import { screen } from '@testing-library/react-native';

import { advanceTimers } from '../support/fakeTimers.js';
import { createErrorHandler } from '../support/handlers.js';
import { loseNextResponse } from '../support/loseNextResponse.js';
import { buildCertificate, buildSnapshot } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { enterText, pressLabel, pressText } from './support/userActions.js';

async function renderForm(input, options) {
  const app = await renderApp({
    route: { name: 'AddCertificate' },
    ...options,
  });
  await enterText('Domain or URL', input);
  return app;
}

function addExpiredCertificate(request) {
  return {
    certificate: buildCertificate({
      ...request,
      daysLeft: -3,
      status: 'expired',
      findings: ['expired'],
    }),
    snapshot: null,
  };
}

test('a pasted URL is saved as its host and port, with the label', async () => {
  const { backend } = await renderForm('https://Shop.Example.com:8443/cart');
  await enterText('Label', ' Client A ');

  await pressLabel('Check and add');

  expect(backend.getRequests('addCertificate')).toMatchObject([
    { host: 'shop.example.com', port: 8443, label: 'Client A' },
  ]);
});

test('the chosen tags are saved, with one that is still being typed', async () => {
  const { backend } = await renderForm('shop.example.com', {
    certificates: [buildCertificate({ tags: ['Acme', 'Birch'] })],
  });
  await pressLabel('Birch');
  await pressLabel('New tag');
  await enterText('Tag name', 'EU');

  await pressLabel('Check and add');

  expect(backend.getRequests('addCertificate')).toMatchObject([
    { tags: ['Birch', 'EU'] },
  ]);
});

test('saving returns to the list', async () => {
  const { getCurrentRoute } = await renderForm('example.org');

  await pressLabel('Check and add');

  expect(getCurrentRoute().name).toBe('Certificates');
});

test('a certificate with a problem is reported as such', async () => {
  await renderForm('example.org', {
    handlers: { addCertificate: addExpiredCertificate },
  });

  await pressLabel('Check and add');

  expect(
    screen.getByText('Added example.org, but it has a problem: Expired.'),
  ).toBeOnTheScreen();
});

test('the report of a problem leads to its details', async () => {
  const app = await renderForm('example.org', {
    handlers: { addCertificate: addExpiredCertificate },
  });
  await pressLabel('Check and add');

  await pressText('View');

  expect(app.getCurrentRoute().name).toBe('Details');
});

test.each([
  ['example.org:8443', '8443'],
  ['smtp://example.org', '587'],
])('%s fills the port field with %s', async (input, expected) => {
  await renderForm(input);

  expect(screen.getByLabelText('Port')).toHaveDisplayValue(expected);
});

test.each([
  'example.org:993',
  'example.org:70000',
  'imaps://example.org',
  'redis://example.org',
])('a port chip replaces the port of %s', async input => {
  await renderForm(input);

  await pressLabel('Use 8443');

  expect(screen.getByText('Will watch example.org:8443')).toBeOnTheScreen();
});

test('an error waits for a pause in the typing', async () => {
  await renderForm('www.lan');
  expect(screen.queryByText(/^Not publicly reachable/)).toBeNull();

  await advanceTimers(1000);

  expect(screen.getByText(/^Not publicly reachable/)).toBeOnTheScreen();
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

test.each([
  ['intranet.example.org', 'notPublic', /^Not publicly reachable/],
  ['examplecom', 'invalidHost', /^Not a valid domain/],
])(
  '%s, which the backend finds %s, has its error under the field',
  async (input, reason, expected) => {
    await renderForm(input, {
      handlers: { addCertificate: createErrorHandler(reason) },
    });

    await pressLabel('Check and add');

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText(/^Will watch/)).toBeNull();
  },
);

test('a retry after a lost response succeeds in the last slot', async () => {
  const { backend, syncNow } = await renderForm('example.net', {
    certificates: [1, 2].map(port => buildCertificate({ port })),
  });
  loseNextResponse(backend, 'addCertificate');
  await pressLabel('Check and add');
  await syncNow();

  await pressLabel('Check and add');

  expect(screen.getByText('Now watching example.net')).toBeOnTheScreen();
});

test('a retry after a failure repeats the same id', async () => {
  const { backend } = await renderForm('example.org', {
    handlers: { addCertificate: createErrorHandler('serverError') },
  });
  await pressLabel('Check and add');

  await pressLabel('Check and add');

  const [firstRequest, secondRequest] = backend.getRequests('addCertificate');
  expect(firstRequest.id).toEqual(expect.any(String));
  expect(secondRequest).toEqual(firstRequest);
});

test('leaving with typed input asks first', async () => {
  const { goBack, getCurrentRoute } = await renderForm('example.org');

  await goBack();

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('AddCertificate');
});

describe('the www offer', () => {
  async function addWithBothNames(host) {
    const addCertificate = request => {
      const certificate = buildCertificate(request);
      const sans = ['example.org', 'www.example.org'];
      return { certificate, snapshot: buildSnapshot(certificate, { sans }) };
    };
    const app = await renderForm(host, { handlers: { addCertificate } });
    await pressLabel('Check and add');
    return app;
  }

  test.each([
    ['example.org', 'www.example.org'],
    ['www.example.org', 'example.org'],
  ])('after %s adds %s, and then ends', async (host, offeredHost) => {
    await addWithBothNames(host);

    await pressLabel(`Watch ${offeredHost}`);

    expect(screen.getByText(`Now watching ${offeredHost}`)).toBeOnTheScreen();
    expect(screen.queryByText(/^Also watch/)).toBeNull();
  });

  test('does not return when the counterpart is deleted', async () => {
    const { backend, syncNow } = await addWithBothNames('example.org');
    await pressLabel('Watch www.example.org');

    backend.records.certificates = backend.records.certificates.slice(0, 1);
    await syncNow();

    expect(screen.queryByText(/www\.example\.org[:?]/)).toBeNull();
  });

  test('can be dismissed', async () => {
    await addWithBothNames('example.org');

    await pressLabel(/^Dismiss: Also watch/);

    expect(screen.queryByText(/^Also watch/)).toBeNull();
  });
});
