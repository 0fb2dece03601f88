import { act, screen } from '@testing-library/react-native';

import { delayNextResponse } from '../support/delayNextResponse.js';
import { advanceTimers } from '../support/fakeTimers.js';
import {
  createImportHandler,
  createErrorHandler,
} from '../support/handlers.js';
import { loseNextResponse } from '../support/loseNextResponse.js';
import { buildCertificate } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { enterText, pressText } from './support/userActions.js';

const FIELD_LABEL = 'Domains or URLs';

async function renderImport(text, options) {
  const app = await renderApp({
    route: { name: 'Import' },
    handlers: { importBatch: createImportHandler(3) },
    ...options,
  });
  await enterText(FIELD_LABEL, text);
  return app;
}

function createHostList(hostCount) {
  return Array.from({ length: hostCount }, (_, index) => `h${index}.test`).join(
    '\n',
  );
}

/** Replaces the pending records with checked ones that have fields. */
function finishChecks({ backend, syncNow }, fields) {
  backend.records.certificates = backend.records.certificates.map(
    ({ id, host }) => buildCertificate({ id, host, version: 2, ...fields }),
  );
  return syncNow();
}

async function closeDuringImport({ backend, goBack }) {
  const { releaseResponse } = delayNextResponse(backend, 'importBatch');
  await pressText(/^Import \d/);
  await goBack();
  await act(async () => releaseResponse());
}

test('the preview marks each entry', async () => {
  await renderImport('Sites\na.test\na.test\nnas.lan\nb.test\nc.test\nd.test');

  const badges = screen.getAllByText(
    /^(Skipped|New|Duplicate|Invalid|Over limit)$/,
  );
  expect(badges.map(badge => badge.props.children)).toEqual([
    'Skipped',
    'New',
    'Duplicate',
    'Invalid',
    'New',
    'New',
    'Over limit',
  ]);
  expect(screen.getByLabelText('Import 3 domains')).toBeEnabled();
});

test('a filter finds the invalid entry at the end of a long preview', async () => {
  await renderImport(`${createHostList(499)}\nnas.lan`);
  expect(screen.queryByText('nas.lan')).toBeNull();

  await pressText('Invalid 1');

  expect(screen.getByText(/^Line 500 · Not publicly reachable/)).toBeVisible();
});

test('an opened file is appended to the typed text', async () => {
  const { services } = await renderImport('a.test');
  services.files.setPickedText('b.test');

  await pressText('Open a file');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(
    'a.test\nb.test',
  );
});

test('import is disabled offline', async () => {
  await renderImport('a.test', { isOnline: false });

  expect(screen.getByLabelText('Import 1 domain')).toBeDisabled();
});

test('without a free slot the main button opens the Store', async () => {
  const certificates = [1, 2, 3].map(port => buildCertificate({ port }));
  await renderImport('a.test b.test', { certificates });

  await pressText('Add slots to import');

  expect(screen.getByText('Add slots to watch 2 more domains.')).toBeVisible();
});

test('leaving asks before it discards the text', async () => {
  const app = await renderImport('a.test');

  await app.goBack();

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('a failed import keeps the text', async () => {
  const importBatch = createErrorHandler('serverError');
  await renderImport('a.test', { handlers: { importBatch } });

  await pressText('Import 1 domain');

  expect(screen.getByText(/cloud had a problem/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('a.test');
});

test('a retry after a lost response sends the same ids', async () => {
  const { backend, syncNow } = await renderImport(createHostList(3));
  loseNextResponse(backend, 'importBatch');
  await pressText('Import 3 domains');
  await syncNow();

  await pressText('Import 3 domains');

  const [firstRequest, secondRequest] = backend.getRequests('importBatch');
  expect(secondRequest).toEqual(firstRequest);
  expect(screen.getByLabelText('3 Added')).toBeVisible();
});

test('an import that ends after closing reports its result', async () => {
  await closeDuringImport(await renderImport('a.test\nnas.lan'));
  expect(screen.getByText(/1 added, 1 not added/)).toBeOnTheScreen();

  await pressText('View');

  expect(screen.getByLabelText('1 Not added')).toBeVisible();
});

test.each([
  ['keeps the text if it failed', createErrorHandler('serverError'), 'a.test'],
  ['drops the text if it succeeded', createImportHandler(3), ''],
])('an import that ends after closing %s', async (_, importBatch, expected) => {
  const app = await renderImport('a.test', { handlers: { importBatch } });
  await closeDuringImport(app);

  await app.openRoute('Import');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(expected);
});

test('import sends each valid endpoint once, with its label', async () => {
  const { backend } = await renderImport(
    'a.test,8443,Shop\nnas.lan\na.test:8443',
  );

  await pressText('Import 1 domain');

  expect(backend.getRequests('importBatch')).toEqual([
    {
      entries: [
        { id: expect.any(String), host: 'a.test', port: 8443, label: 'Shop' },
      ],
    },
  ]);
});

test('import sends the latest text while a long preview is delayed', async () => {
  const { backend } = await renderImport('a.test');
  await advanceTimers(1000);
  await enterText(FIELD_LABEL, createHostList(600));

  await pressText('Import 1 domain');

  expect(backend.getRequests('importBatch')[0].entries).toHaveLength(600);
});

test('the summary shows progress until the first checks finish', async () => {
  const app = await renderImport('a.test\nb.test');
  await pressText('Import 2 domains');
  expect(screen.getByText(/^0 of 2 checked/)).toBeVisible();

  await finishChecks(app);

  expect(screen.getByText('Import finished')).toBeVisible();
});

test('the summary removes a name with only private addresses', async () => {
  const app = await renderImport('vpn.test');
  await pressText('Import 1 domain');
  await finishChecks(app, {
    failureReason: 'dns',
    findings: ['privateAddress'],
  });

  await pressText('Remove it');
  await pressText('Delete');

  expect(app.backend.records.certificates).toEqual([]);
  expect(screen.getByText('Removed')).toBeVisible();
});

test('the summary imports the rest once there are more slots', async () => {
  const { backend, syncNow } = await renderImport(createHostList(5));
  await pressText('Import 3 domains');
  backend.records.installation.slotTotal = 8;
  await syncNow();

  await pressText('Import 2 more');

  expect(screen.getByLabelText('5 Added')).toBeVisible();
});

test('Done returns to the certificate list', async () => {
  const app = await renderImport('a.test');
  await pressText('Import 1 domain');

  await pressText('Done');

  expect(app.getCurrentRoute().name).toBe('Certificates');
});
