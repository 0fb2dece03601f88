import { DAY_MS } from '@certleaf/domain';
import { screen } from '@testing-library/react-native';

import { NOW_MS } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import {
  buildSharedCertificates,
  toRenewedCertificate,
} from '../support/sharedLeaf.js';
import { renderCertificateScreen } from './support/renderCertificateScreen.js';
import { pressText } from './support/userActions.js';

const SELF_SIGNED = {
  failureReason: 'selfSigned',
  findings: ['selfSigned'],
  recentChecks: [
    { checkedAt: NOW_MS - DAY_MS, status: 'ok', failureReason: 'none' },
  ],
};

function renderDetails(certificate, options) {
  return renderCertificateScreen('Details', { certificate, ...options });
}

test('"This is expected" makes the certificate OK at once, also offline', async () => {
  const { setOnline } = await renderDetails(SELF_SIGNED);
  await setOnline(false);

  await pressText('This is expected');

  expect(screen.getByText('OK')).toBeOnTheScreen();
  expect(screen.queryByText('Valid and trusted')).toBeNull();
});

test('"This is expected" keeps the findings that were accepted before', async () => {
  const { backend } = await renderDetails({
    ...SELF_SIGNED,
    acceptedFindings: ['weakKey'],
  });

  await pressText('This is expected');

  expect(backend.records.certificates[0].acceptedFindings).toEqual([
    'weakKey',
    'selfSigned',
  ]);
});

test.each(['Undo', 'Alert me again'])(
  '"%s" makes it invalid again',
  async label => {
    await renderDetails(SELF_SIGNED);
    await pressText('This is expected');

    await pressText(label);

    expect(screen.getByText('Invalid')).toBeOnTheScreen();
  },
);

test('an acceptance can be undone after its finding is gone', async () => {
  const { backend } = await renderDetails({ acceptedFindings: ['selfSigned'] });

  await pressText('Alert me again');

  expect(backend.records.certificates[0].acceptedFindings).toEqual([]);
});

test('an expiry cannot be marked as expected', async () => {
  await renderDetails({ daysLeft: -3, findings: ['expired'] });

  expect(screen.queryByText('This is expected')).toBeNull();
});

test('Share sends the problem as text without PRO', async () => {
  const { services } = await renderDetails(SELF_SIGNED);

  await pressText('Share');

  expect(services.files.sharedFiles).toEqual([
    { text: expect.stringMatching(/^example\.org:443\n\n.*self-signed/i) },
  ]);
});

test('"How to fix" opens the Store without PRO', async () => {
  const { getCurrentRoute } = await renderDetails(SELF_SIGNED);

  await pressText('How to fix');

  expect(getCurrentRoute().name).toBe('Store');
});

test.each([
  ['a fault', SELF_SIGNED],
  ['advice', { findings: ['legacyTls'] }],
  ['a due renewal', { daysLeft: 5 }],
])('"How to fix" opens on the steps for %s', async (_name, certificate) => {
  await renderDetails(certificate, { installation: { proOwned: true } });

  await pressText('How to fix');

  const [firstTitle] = screen.getAllByText(/^(What to try|example\.org:443)$/);
  expect(firstTitle).toHaveTextContent('What to try');
});

test.each([
  ['Details', 7, /^The certificate has already been renewed on another host/],
  ['Renewal', -1, 'Serve the new certificate'],
])(
  '%s with %i days left asks only to install what another host has renewed',
  async (name, daysLeft, expected) => {
    const [missedCertificate, otherCertificate] = buildSharedCertificates(2, {
      daysLeft,
      findings: daysLeft < 0 ? ['expired'] : [],
    });

    await renderApp({
      installation: { proOwned: true },
      certificates: [missedCertificate, toRenewedCertificate(otherCertificate)],
      route: { name, params: { certificateId: missedCertificate.id } },
    });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);
