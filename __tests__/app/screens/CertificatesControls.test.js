import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import * as certificateText from '../../../src/domain/certificates/certificateText.js';
import { buildCertificate } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { enterText, pressLabel } from './support/userActions.js';

const ROW_LABEL_PATTERN = /^(\w+)\.example\.org:443,/;

function renderList() {
  return renderApp({
    certificates: [
      buildCertificate({
        host: 'api.example.org',
        daysLeft: 80,
        issuer: 'DigiCert',
      }),
      buildCertificate({
        host: 'blog.example.org',
        daysLeft: 50,
        label: 'Client A',
      }),
      buildCertificate({ host: 'shop.example.org', daysLeft: 5 }),
    ],
  });
}

function getRowNames() {
  return screen
    .queryAllByLabelText(ROW_LABEL_PATTERN)
    .map(row => ROW_LABEL_PATTERN.exec(row.props.accessibilityLabel)[1])
    .sort();
}

const getRow = name => screen.getByLabelText(new RegExp(`^${name}\\.example`));

function runRowAction(name, actionName) {
  fireEvent(getRow(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function waitForValues(backend, fieldName, expected) {
  return waitFor(() =>
    expect(
      backend.records.certificates.map(record => record[fieldName]),
    ).toEqual(expected),
  );
}

function enterSearchText(text) {
  return enterText(/^Search domain/, text);
}

test('a row that the search removed may still report its layout', async () => {
  await renderList();
  const layoutListeners = screen.UNSAFE_root.findAll(
    ({ props, type }) => type === 'View' && props.onLayout,
  )
    .filter(
      view => within(view).queryAllByLabelText(ROW_LABEL_PATTERN).length === 1,
    )
    .map(view => view.props.onLayout);
  await enterSearchText('client');

  const layout = { x: 0, y: 0, width: 390, height: 64 };
  await act(async () => {
    layoutListeners.forEach(listener => listener({ nativeEvent: { layout } }));
  });

  expect(layoutListeners).not.toEqual([]);
  expect(getRowNames()).toEqual(['blog']);
});

test('the search narrows the rows', async () => {
  await renderList();

  await enterSearchText('client');

  expect(getRowNames()).toEqual(['blog']);
});

test.each([
  ['missing', 'Show all certificates'],
  ['client', '2 hidden · Show all'],
])(
  'after a search for "%s", "%s" shows all rows',
  async (searchText, label) => {
    await renderList();
    await enterSearchText(searchText);

    await pressLabel(label);

    expect(getRowNames()).toEqual(['api', 'blog', 'shop']);
  },
);

test.each([
  [/^Filter by status/, 'Expiring', ['shop']],
  [/^Filter by risk/, 'Low risk', ['api', 'blog']],
])('%s with "%s" leaves %j', async (chipLabel, optionLabel, expected) => {
  await renderList();
  await pressLabel(chipLabel);

  await pressLabel(optionLabel);

  expect(getRowNames()).toEqual(expected);
});

test('the statusFilter parameter replaces the search', async () => {
  const { openRoute } = await renderList();
  await enterSearchText('api');

  await openRoute('Certificates', { statusFilter: 'expiring' });

  expect(getRowNames()).toEqual(['shop']);
});

test('the attention count in the header shows those rows', async () => {
  await renderList();

  await pressLabel('1 needs attention');

  expect(getRowNames()).toEqual(['shop']);
});

test('grouping adds a header for each issuer', async () => {
  await renderList();

  await pressLabel('Group by issuer');

  expect(screen.getByText('DigiCert · 1')).toBeOnTheScreen();
  expect(screen.getByText('Example Trust · 2')).toBeOnTheScreen();
});

test('the sort order is remembered after a restart', async () => {
  const { backend, services, unmount } = await renderList();
  await pressLabel('Sort by: Expiry');
  await pressLabel('Domain');
  unmount();

  await renderApp({
    storage: services.storage,
    certificates: backend.records.certificates,
  });

  expect(screen.getByLabelText('Sort by: Domain')).toBeOnTheScreen();
});

test('the pause action of a row pauses only that certificate', async () => {
  const { backend } = await renderList();

  runRowAction('blog', 'togglePause');

  await waitForValues(backend, 'paused', [false, true, false]);
});

test('pausing one row renders only that row', async () => {
  const { backend } = await renderList();
  const ringSpy = jest.spyOn(certificateText, 'getRemainingRatio');

  runRowAction('blog', 'togglePause');
  await waitForValues(backend, 'paused', [false, true, false]);

  const renderedHosts = ringSpy.mock.calls.map(([{ host }]) => host);
  expect(new Set(renderedHosts)).toEqual(new Set(['blog.example.org']));
});

test('the delete action of a row asks first', async () => {
  const { backend } = await renderList();

  runRowAction('blog', 'delete');

  expect(await screen.findByText('Delete this certificate?')).toBeOnTheScreen();
  expect(backend.records.certificates).toHaveLength(3);
});

test.each([
  ['Pause', 'paused'],
  ['Auto-renews', 'autoRenewEnabled'],
])('"%s" sets %s on the selected rows', async (actionLabel, fieldName) => {
  const { backend } = await renderList();
  fireEvent(getRow('api'), 'longPress');
  fireEvent.press(getRow('shop'));

  await pressLabel(actionLabel);

  await waitForValues(backend, fieldName, [true, false, true]);
});

test('deleting a selection keeps a selected row that the search hides', async () => {
  const { backend } = await renderList();
  fireEvent(getRow('api'), 'longPress');
  await pressLabel('Select all');
  await enterSearchText('example trust');
  await pressLabel('Delete');

  await pressLabel('Delete');

  await waitForValues(backend, 'host', ['api.example.org']);
});
