import { act, screen } from '@testing-library/react-native';

import { buildCertificate, buildSnapshot, NOW_MS } from '../support/records.js';
import { renderCertificateScreen } from './support/renderCertificateScreen.js';
import { pressLabel } from './support/userActions.js';

const renderDetails = options => renderCertificateScreen('Details', options);

test.each([
  'Subject: example.org',
  'Issuer: Example Trust (Example CA 1)',
  'Valid until: Mar 10, 2027, 14:00',
  'Public key: ECDSA P-256 · 256 bits',
  'Signature: ECDSA with SHA-384',
  'Serial number: 05:C1:7A:9E:42:B8:0D:63',
  'Protocol: TLS 1.3',
  'Cipher suite: TLS_AES_256_GCM_SHA384',
])('Details shows "%s"', async expected => {
  await renderDetails();

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

test('all findings are shown, worst first', async () => {
  await renderDetails({
    certificate: {
      daysLeft: -3,
      failureReason: 'selfSigned',
      findings: ['hostnameMismatch', 'selfSigned', 'expired'],
    },
  });

  const titles = screen.getAllByText(
    /^(Certificate expired|Not trusted:|Name doesn’t)/,
  );
  expect(titles.map(title => title.props.children)).toEqual([
    'Certificate expired',
    'Not trusted: self-signed',
    'Name doesn’t match',
  ]);
});

test('exact and wildcard matches are shown ahead of 1,000 other names', async () => {
  const otherSans = Array.from(
    { length: 1000 },
    (_, index) => `s${index}.example.net`,
  );

  await renderDetails({
    certificate: { host: 'shop.example.org' },
    snapshot: { sans: [...otherSans, '*.example.org', 'shop.example.org'] },
  });

  expect(screen.getByText('Exact match')).toBeOnTheScreen();
  expect(screen.getByText('Wildcard match')).toBeOnTheScreen();
});

test('the address that serves an older certificate is named', async () => {
  const addresses = [
    { address: '203.0.113.10', isOutdated: true },
    { address: '203.0.113.11' },
  ];

  await renderDetails({
    certificate: { findings: ['addressCertificateMismatch'], addresses },
  });

  expect(
    screen.getByText(/still served by 203\.0\.113\.10,/),
  ).toBeOnTheScreen();
});

test('a server opens the chain that it sent', async () => {
  const certificate = buildCertificate({
    addresses: [{}, { address: '2001:db8::10', snapshotId: 'other' }],
  });
  const snapshot = buildSnapshot(certificate);
  const chain = [{ ...snapshot.chain[0], name: 'IPv6 leaf' }];
  const otherSnapshots = [{ ...snapshot, id: 'other', chain }];
  await renderDetails({
    certificate,
    handlers: {
      getCertificate: () => ({ certificate, snapshot, otherSnapshots }),
    },
  });

  await pressLabel(/^2001:db8::10, /);

  expect(screen.getByText('IPv6 leaf')).toBeOnTheScreen();
});

test('a served certificate that is not on the path opens its own details', async () => {
  const [, , anchor] = buildSnapshot(buildCertificate()).chain;
  const unusedCertificates = [
    { ...anchor, role: 'unused', subject: 'CN=Extra', sha256: 'e5'.repeat(32) },
  ];
  await renderDetails({ snapshot: { unusedCertificates } });

  await pressLabel(/not on the path/);

  expect(screen.getByLabelText('Subject: CN=Extra')).toBeOnTheScreen();
});

test('a chain item opens its own details', async () => {
  await renderDetails();

  await pressLabel(/^Example CA 1, Intermediate/);

  expect(screen.getByLabelText('Issuer: CN=Example Root')).toBeOnTheScreen();
});

test('an automatic renewal gives the date of the check that would find it late', async () => {
  await renderDetails({
    certificate: { nextCheckAt: Date.parse('2027-01-10T00:00:00Z') },
    settings: { autoRenewEnabled: true },
  });

  expect(
    screen.getByText(
      'Renews automatically. You’ll hear if it hasn’t by Feb 17.',
    ),
  ).toBeOnTheScreen();
});

test.each([{ paused: true }, { failureReason: 'timeout' }])(
  'with %j, a past expiry is the last known',
  async fields => {
    await renderDetails({ certificate: { daysLeft: -3, ...fields } });

    expect(
      screen.getByText('Last known certificate expired'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Last known connection')).toBeOnTheScreen();
    expect(screen.queryByText(/Visitors see/)).toBeNull();
  },
);

test('an open incident that the last check did not see is explained', async () => {
  const openIncidents = [
    { id: 'incident', code: 'incompleteChain', openedAt: NOW_MS },
  ];
  await renderDetails({ certificate: { openIncidents } });

  expect(
    screen.getByText('Not confirmed as fixed: incomplete chain'),
  ).toBeOnTheScreen();
});

test('History names the cause of a failed check', async () => {
  const recentChecks = [
    {
      checkedAt: NOW_MS,
      status: 'error',
      failureReason: 'handshake',
      finding: 'nonTlsResponse',
    },
  ];
  await renderDetails({ certificate: { recentChecks } });

  await pressLabel('History');

  expect(screen.getByText('No TLS on this port')).toBeOnTheScreen();
});

test('a deleted certificate leads back to the list', async () => {
  const { getCurrentRoute } = await renderDetails({ certificates: [] });

  await pressLabel('Show my certificates');

  expect(getCurrentRoute().name).toBe('Certificates');
});

test('a deleted certificate stays explained during a later sync', async () => {
  const { services } = await renderDetails({ certificates: [] });

  await act(() => services.localStore.setFields({ isSyncing: true }));

  expect(screen.getByText('No longer in your list')).toBeOnTheScreen();
});
