import { DAY_MS } from '@certleaf/domain';
import { screen } from '@testing-library/react-native';

import { buildCertificate, NOW_MS } from '../support/records.js';
import { renderCertificateScreen } from './support/renderCertificateScreen.js';
import { pressLabel } from './support/userActions.js';

const STALLED_CERTIFICATE = {
  daysLeft: 5,
  sha256: 'old',
  findings: ['addressCertificateMismatch'],
  addresses: [
    {
      address: '203.0.113.10',
      sha256: 'old',
      notAfter: NOW_MS + 5 * DAY_MS,
      isOutdated: true,
    },
    { address: '203.0.113.11', sha256: 'new', notAfter: NOW_MS + 90 * DAY_MS },
  ],
  renewalWatch: {
    state: 'stalled',
    startedAt: NOW_MS - 3 * DAY_MS,
    startedBy: 'user',
    oldSha256: 'old',
    confirmedAt: null,
  },
};

function renderRenewal(options) {
  return renderCertificateScreen('Renewal', {
    installation: { proOwned: true },
    certificate: STALLED_CERTIFICATE,
    ...options,
  });
}

test('a stalled watch names the address that serves the old certificate', async () => {
  await renderRenewal();

  expect(
    screen.getByText(
      '1 of 2 servers has the new certificate. 203.0.113.10 still serves the one that expires in 5 days. Certleaf keeps watching.',
    ),
  ).toBeOnTheScreen();
});

test('the copied command connects to the outdated address', async () => {
  const { services } = await renderRenewal();

  await pressLabel('Copy command');

  expect(services.clipboard.copiedTexts[0]).toContain(
    '-connect 203.0.113.10:443',
  );
});

test('the guide follows the current failure', async () => {
  await renderRenewal({ certificate: { failureReason: 'dns' } });

  expect(screen.getByText(/^dig .* example\.org$/)).toBeOnTheScreen();
});

/** Makes functionName answer with a renewal that was confirmed at confirmedAt. */
function confirmRenewal(backend, functionName, confirmedAt) {
  const certificate = buildCertificate({
    id: backend.records.certificates[0].id,
    version: 2,
  });
  const { renewalWatch, sha256, notAfter } = certificate;
  backend.handlers[functionName] = () => ({
    certificate: {
      ...certificate,
      renewalWatch: {
        ...renewalWatch,
        state: 'confirmed',
        newSha256: sha256,
        confirmedAt,
      },
      renewalLog: [{ type: 'confirmed', createdAt: confirmedAt, notAfter }],
    },
  });
}

test.each([
  ['I renewed', 'markRenewed'],
  ['Recheck', 'recheckRenewal'],
])('"%s" shows the watch that %s returns', async (label, functionName) => {
  const { backend } = await renderRenewal();
  confirmRenewal(backend, functionName, NOW_MS);

  await pressLabel(label);

  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

test('"I renewed" after an earlier renewal asks before it watches for another', async () => {
  const { backend } = await renderRenewal({ certificate: {} });
  confirmRenewal(backend, 'markRenewed', NOW_MS - 4 * DAY_MS);
  await pressLabel('I renewed');
  expect(
    screen.getByText(/^Certleaf saw a new certificate on Jan 5/),
  ).toBeOnTheScreen();

  await pressLabel('Watch for another');

  expect(backend.getRequests('markRenewed')).toMatchObject([
    { isAnotherRenewal: false },
    { isAnotherRenewal: true },
  ]);
});

test('Cancel watch shows the idle watch', async () => {
  const { backend } = await renderRenewal();
  backend.handlers.cancelRenewalWatch = ({ certificateId }) => ({
    certificate: buildCertificate({ id: certificateId, version: 2 }),
  });

  await pressLabel('Cancel watch');

  expect(screen.getByText('Idle')).toBeOnTheScreen();
});

test('a paused certificate can be resumed', async () => {
  const { backend } = await renderRenewal({ certificate: { paused: true } });

  await pressLabel('Resume');

  expect(backend.records.certificates[0].paused).toBe(false);
});

test('the result of Recheck names the host', async () => {
  const { backend } = await renderRenewal();
  backend.handlers.recheckRenewal = backend.handlers.checkNow;

  await pressLabel('Recheck');

  expect(
    screen.getByText('Renewal of example.org not confirmed yet'),
  ).toBeOnTheScreen();
});

test('Renewal is locked without PRO', async () => {
  await renderRenewal({ installation: { proOwned: false } });

  expect(screen.getByText('Part of Certleaf PRO')).toBeOnTheScreen();
});
