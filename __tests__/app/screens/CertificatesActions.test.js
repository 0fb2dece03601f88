import { DAY_MS } from '@certleaf/domain';
import { fireEventAsync, screen } from '@testing-library/react-native';

import * as certificateText from '../../../src/domain/certificates/certificateText.js';
import { loseNextResponse } from '../support/loseNextResponse.js';
import { NOW_MS } from '../support/records.js';
import {
  enterSearchText,
  getRow,
  getSavedValues,
  renderList,
} from './support/renderList.js';
import { enterText, pressLabel } from './support/userActions.js';

function runRowAction(name, actionName) {
  return fireEventAsync(getRow(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function selectRows(names) {
  await pressLabel('Select');
  for (const name of names) {
    await fireEventAsync.press(getRow(name));
  }
}

test('the pause action of a row pauses only that certificate', async () => {
  const app = await renderList();

  await runRowAction('blog', 'togglePause');

  expect(getSavedValues(app, 'paused')).toEqual([false, true, false]);
});

test('pausing one row renders only that row', async () => {
  await renderList();
  const ringSpy = jest.spyOn(certificateText, 'getRemainingRatio');

  await runRowAction('api', 'togglePause');

  const renderedHosts = ringSpy.mock.calls.map(([{ host }]) => host);
  expect(new Set(renderedHosts)).toEqual(new Set(['api.example.org']));
});

test('the delete action of a row asks first', async () => {
  const { backend } = await renderList();

  await runRowAction('blog', 'delete');

  expect(screen.getByText('Delete this certificate?')).toBeOnTheScreen();
  expect(backend.records.certificates).toHaveLength(3);
});

test('a long press selects its row', async () => {
  await renderList();

  await fireEventAsync(getRow('api'), 'longPress');

  expect(getRow('api')).toBeChecked();
});

test.each([
  ['Pause', 'paused'],
  ['Auto-renews', 'autoRenewEnabled'],
])('"%s" sets %s on the selected rows', async (actionLabel, fieldName) => {
  const app = await renderList();
  await selectRows(['api', 'shop']);

  await pressLabel(actionLabel);

  expect(getSavedValues(app, fieldName)).toEqual([true, false, true]);
});

test('"Renews manually" names the rows that the settings keep automatic', async () => {
  const yearlyFields = { notBefore: NOW_MS - 300 * DAY_MS };
  await renderList(
    { api: { ...yearlyFields, autoRenewEnabled: true } },
    { autoRenewEnabled: true },
  );
  await selectRows(['api', 'blog', 'shop']);

  await pressLabel('Renews manually');

  expect(screen.getByTestId('snackbar')).toHaveTextContent(
    'Marked 1 certificate as renewing manually. “Only if renewal is late” in Settings still applies to 2 certificates.',
  );
});

describe('with rows selected under two searches', () => {
  let app;
  beforeEach(async () => {
    app = await renderList();
    await enterSearchText('api');
    await selectRows(['api']);
    await enterSearchText('shop');
    await pressLabel('Select all');
  });

  test('the header counts the hidden ones', () => {
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
    expect(screen.getByText(/^Including 1 that/)).toBeOnTheScreen();
  });

  test('an action applies to all of them', async () => {
    await pressLabel('Pause');

    expect(getSavedValues(app, 'paused')).toEqual([true, false, true]);
  });

  test('the question before deleting names all of them', async () => {
    await pressLabel('Delete');

    expect(
      screen.getByText(/checking api.example.org:443 and shop.example.org:443/),
    ).toBeOnTheScreen();
  });
});

describe('the tags of a selection', () => {
  async function openTagSheet(apiTags = ['Acme', 'EU']) {
    const app = await renderList({
      api: { tags: apiTags },
      shop: { tags: ['Birch', 'eu'] },
    });
    await selectRows(['api', 'shop']);
    await pressLabel('Tags');
    return app;
  }

  async function typeNewTag(text) {
    await pressLabel('New tag');
    await enterText('Tag name', text);
  }

  test.each([
    ['online', () => {}],
    ['offline', app => app.setOnline(false)],
    [
      'after a lost response',
      app => loseNextResponse(app.backend, 'updateCertificates'),
    ],
  ])('change %s, and the other tags stay', async (_, causeFault) => {
    const app = await openTagSheet();
    await causeFault(app);
    await pressLabel('EU');
    await typeNewTag('Live');

    await pressLabel('Save tags');
    await app.setOnline(true);
    await app.syncNow();

    expect(getSavedValues(app, 'tags')).toEqual([
      ['Acme', 'Live'],
      [],
      ['Birch', 'Live'],
    ]);
  });

  test('show in the rows before they are synced', async () => {
    const app = await openTagSheet();
    await app.setOnline(false);
    await pressLabel('Acme · 1 of 2');

    await pressLabel('Save tags');

    expect(getRow('shop')).toHaveTextContent(/Birch, eu, Acme$/);
  });

  test('cannot be saved with a sixth tag for one certificate', async () => {
    await openTagSheet(['a', 'b', 'c', 'd', 'e']);

    await typeNewTag('f');

    expect(
      screen.getByText('1 certificate would have more than 5 tags.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Save tags')).toBeDisabled();
  });
});
