import { screen } from '@testing-library/react-native';

import { renderCertificateScreen } from './support/renderCertificateScreen.js';
import { pressLabel, pressText } from './support/userActions.js';

const renderDetails = options => renderCertificateScreen('Details', options);

test('Check now shows the new result', async () => {
  const { backend } = await renderDetails();
  const [certificate] = backend.records.certificates;
  backend.records.certificates = [
    {
      ...certificate,
      failureReason: 'timeout',
      consecutiveFailureCount: 1,
      version: 2,
    },
  ];

  await pressLabel('Check now');

  expect(screen.getByText('Error')).toBeOnTheScreen();
});

test('the result of Check now names the host', async () => {
  await renderDetails();

  await pressLabel('Check now');

  expect(screen.getByText(/^Checked example\.org\. /)).toBeOnTheScreen();
});

test.each([
  ['sans', 'shop.example.org'],
  ['emailSans', 'ops@example.org'],
  ['uriSans', 'spiffe://example.org/shop'],
])('a name in %s is copied', async (fieldName, name) => {
  const { services } = await renderDetails({
    snapshot: { [fieldName]: [name] },
  });

  await pressText(name);

  expect(services.clipboard.copiedTexts).toEqual([name]);
});

test('Check now is disabled offline', async () => {
  await renderDetails({ isOnline: false });

  expect(screen.getByLabelText('Check now')).toBeDisabled();
});

test('Pause is saved', async () => {
  const { backend } = await renderDetails();

  await pressLabel('Pause');

  expect(backend.records.certificates).toMatchObject([{ paused: true }]);
});

test('Watch adds an alternative name on the same port', async () => {
  const { backend } = await renderDetails({
    certificate: { port: 8443 },
    snapshot: { sans: ['example.org', 'shop.example.org'] },
  });

  await pressText('Watch');

  expect(backend.getRequests('addCertificate')).toMatchObject([
    { host: 'shop.example.org', port: 8443 },
  ]);
  expect(screen.getByText('Watched')).toBeOnTheScreen();
});

test('Watch without a free slot opens the Store, also from the list of all names', async () => {
  const { getCurrentRoute } = await renderDetails({
    installation: { slotTotal: 1 },
    snapshot: { sans: [1, 2, 3, 4, 5].map(index => `cdn${index}.example.org`) },
  });
  await pressText('Show all 5');

  await pressLabel('Watch cdn5.example.org');

  expect(getCurrentRoute().name).toBe('Store');
});

test('a confirmed deletion returns to an empty list', async () => {
  const { backend } = await renderDetails();
  await pressLabel('More actions');
  await pressText('Delete certificate');

  await pressLabel('Delete');

  expect(screen.getByText('Add your first domain')).toBeOnTheScreen();
  expect(backend.records.certificates).toEqual([]);
});

test('the fingerprint is copied as OpenSSL prints it', async () => {
  const { services } = await renderDetails();

  await pressLabel(/^SHA-256 fingerprint/);

  expect(services.clipboard.copiedTexts).toEqual([
    Array(32).fill('A1').join(':'),
  ]);
});

test.each(['Renewal, needs PRO', 'PDF, needs PRO'])(
  '"%s" opens the Store',
  async label => {
    const { getCurrentRoute } = await renderDetails();

    await pressLabel(label);

    expect(getCurrentRoute().name).toBe('Store');
  },
);
