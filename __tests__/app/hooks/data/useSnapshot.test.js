import { act } from '@testing-library/react-native';

import { syncData } from '../../../../src/application/sync/syncData.js';
import { useCertificateView } from '../../../../src/hooks/data/useCertificateView.js';
import { useSnapshot } from '../../../../src/hooks/data/useSnapshot.js';
import { createErrorHandler } from '../../support/handlers.js';
import { buildCertificate, NOW_MS } from '../../support/records.js';
import { renderDataHook } from '../../support/renderDataHook.js';

const certificate = buildCertificate();

function renderSnapshot() {
  return renderDataHook(() => useSnapshot(useCertificateView(certificate.id)), {
    certificates: [certificate],
  });
}

test('a cached snapshot stays when its refresh fails', async () => {
  const { result, services } = await renderSnapshot();
  services.connectivity.setConnected(false);

  await act(() => result.current.reloadQuery());

  expect(result.current).toMatchObject({
    snapshot: { id: certificate.currentSnapshotId },
    error: { reason: 'offline' },
  });
});

test('the cached snapshot of a replaced leaf is not shown', async () => {
  const { result, services, backend } = await renderSnapshot();
  backend.records.certificates = [
    { ...certificate, currentSnapshotId: 'renewed', lastCheckedAt: NOW_MS },
  ];
  backend.handlers.getCertificate = createErrorHandler('serverError');

  await act(() => syncData(services));

  expect(result.current).toMatchObject({
    snapshot: null,
    error: { reason: 'serverError' },
  });
});
