import {
  act,
  fireEventAsync,
  screen,
  within,
} from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { renderApp } from '../support/renderApp.js';
import {
  chooseOption,
  enterSearchText,
  getRow,
  getRowNames,
  renderList,
  ROW_LABEL_PATTERN,
} from './support/renderList.js';
import { enterText, pressLabel } from './support/userActions.js';

const ALL_ROW_NAMES = ['shop', 'blog', 'api'];

function restartApp({ backend, services, unmount }) {
  unmount();
  return renderApp({
    storage: services.storage,
    certificates: backend.records.certificates,
  });
}

function deleteInCloud({ backend: { records }, syncNow }, name) {
  records.certificates = records.certificates.filter(
    ({ host }) => !host.startsWith(name),
  );
  return syncNow();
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

    expect(getRowNames()).toEqual(ALL_ROW_NAMES);
  },
);

test.each([
  [/^Filter by status/, 'Expiring', ['shop']],
  [/^Filter by risk/, 'Low risk', ['blog', 'api']],
  [/^Filter by tag/, 'Acme', ['shop', 'api']],
])('%s with "%s" leaves %j', async (chipLabel, optionLabel, expected) => {
  await renderList({ api: { tags: ['Acme'] }, shop: { tags: ['ACME'] } });

  await chooseOption(chipLabel, optionLabel);

  expect(getRowNames()).toEqual(expected);
});

test('without tags, the list does not mention them', async () => {
  await renderList();

  expect(screen.queryByLabelText(/\btag/i)).toBeNull();
});

test('a tag filter ends with the last certificate that has the tag', async () => {
  const app = await renderList({ api: { tags: ['Acme'] } });
  await chooseOption(/^Filter by tag/, 'Acme');

  await deleteInCloud(app, 'api');

  expect(getRowNames()).toEqual(['shop', 'blog']);
});

test.each([
  ['another filter', () => chooseOption(/^Filter by risk/, 'High risk'), '0'],
  ['the search', () => enterSearchText('client'), '1'],
])('the count of an option follows %s', async (_, narrowList, expected) => {
  await renderList();
  await narrowList();

  await pressLabel(/^Filter by status/);

  expect(
    within(screen.getByLabelText('OK')).getByText(expected),
  ).toBeOnTheScreen();
});

test('a link replaces the search', async () => {
  const { openRoute } = await renderList();
  await enterSearchText('api');

  await openRoute('Certificates', { statusFilter: 'expiring' });

  expect(getRowNames()).toEqual(['shop']);
});

test('a link mounts a new list, which starts at its top', async () => {
  const { openRoute } = await renderList();
  const getList = () => screen.UNSAFE_getByType(FlatList).instance;
  const previousList = getList();

  await openRoute('Certificates', { statusFilter: 'ok' });

  expect(getList()).not.toBe(previousList);
});

test('a link that matches nothing shows all rows', async () => {
  const { openRoute } = await renderList();

  await openRoute('Certificates', { statusFilter: 'unknown' });

  expect(getRowNames()).toEqual(ALL_ROW_NAMES);
});

describe('the filter of "1 needs attention"', () => {
  let app;
  beforeEach(async () => {
    app = await renderList();
    await pressLabel('1 needs attention');
  });

  test('stays while a row is opened', async () => {
    await fireEventAsync.press(getRow('shop'));
    await app.goBack();

    expect(getRowNames()).toEqual(['shop']);
  });

  test('ends when another tab opens', async () => {
    await app.openRoute('Alerts');
    await app.openRoute('Certificates');

    expect(getRowNames()).toEqual(ALL_ROW_NAMES);
  });

  test('ends with its last row', async () => {
    await deleteInCloud(app, 'shop');

    expect(getRowNames()).toEqual(['blog', 'api']);
  });

  test('ends with a restart', async () => {
    await restartApp(app);

    expect(getRowNames()).toEqual(ALL_ROW_NAMES);
  });
});

test('no filter or search hides a certificate that was just added', async () => {
  await renderList();
  await chooseOption(/^Filter by risk/, 'High risk');
  await enterSearchText('shop');

  await pressLabel('Add certificate');
  await enterText('Domain or URL', 'new.example.org');
  await pressLabel('Check and add');

  expect(getRowNames()).toContain('new');
});

test('grouping adds a header for each issuer', async () => {
  await renderList();

  await pressLabel('Group by issuer');

  expect(screen.getByText('DigiCert · 1')).toBeOnTheScreen();
  expect(screen.getByText('Example Trust · 2')).toBeOnTheScreen();
});

test('the sort order is remembered after a restart', async () => {
  const app = await renderList();
  await chooseOption('Sort by: Urgency', 'Domain');

  await restartApp(app);

  expect(getRowNames()).toEqual(['api', 'blog', 'shop']);
});
