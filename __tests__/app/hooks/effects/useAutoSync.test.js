import { MINUTE_MS, SECOND_MS } from '@certleaf/domain';
import { act } from '@testing-library/react-native';

import { ApiError } from '../../../../src/domain/errors/ApiError.js';
import { useCertificateViews } from '../../../../src/hooks/data/useCertificateViews.js';
import { useSyncStatus } from '../../../../src/hooks/data/useSyncStatus.js';
import { useAutoSync } from '../../../../src/hooks/effects/useAutoSync.js';
import { emitAppState } from '../../support/emitAppState.js';
import { advanceTimers } from '../../support/fakeTimers.js';
import {
  buildCertificate,
  buildPendingCertificate,
} from '../../support/records.js';
import { renderDataHook } from '../../support/renderDataHook.js';

function useSyncedData() {
  useAutoSync();
  return { ...useSyncStatus(), certificates: useCertificateViews() };
}

test('a first launch without a network syncs on reconnect', async () => {
  const { result, services } = await renderDataHook(useSyncedData, {
    certificates: [buildCertificate()],
    isSynced: false,
    isOnline: false,
  });
  expect(result.current).toMatchObject({ isOnline: false, certificates: [] });

  await act(async () => services.connectivity.setConnected(true));

  expect(result.current).toMatchObject({
    isOnline: true,
    certificates: [{ host: 'example.org' }],
  });
});

test('an unreachable backend counts as offline until a retry succeeds', async () => {
  const listEvents = jest
    .fn(() => ({ events: [], syncCursor: 'cursor', pageCursor: null }))
    .mockRejectedValueOnce(new ApiError('offline', 'Connection refused'));
  const { result } = await renderDataHook(useSyncedData, {
    isSynced: false,
    handlers: { listEvents },
  });
  expect(result.current.isOnline).toBe(false);

  await advanceTimers(SECOND_MS);

  expect(result.current.isOnline).toBe(true);
});

test('a pending certificate is polled until it has a result', async () => {
  const pendingCertificate = buildPendingCertificate();
  const { result, backend } = await renderDataHook(useSyncedData, {
    certificates: [pendingCertificate],
  });
  backend.records.certificates = [
    buildCertificate({ id: pendingCertificate.id }),
  ];

  await advanceTimers(SECOND_MS);

  expect(result.current.certificates).toMatchObject([{ status: 'ok' }]);
});

test('with nothing pending, the next sync is after five minutes', async () => {
  const { backend } = await renderDataHook(useSyncedData, {
    certificates: [buildCertificate()],
  });

  await advanceTimers(5 * MINUTE_MS);

  expect(backend.getRequests('getInstallation')).toHaveLength(2);
});

test('no timer runs in the background', async () => {
  const { backend } = await renderDataHook(useSyncedData);
  await emitAppState('background');

  await advanceTimers(10 * MINUTE_MS);

  expect(backend.getRequests('getInstallation')).toHaveLength(1);
});

test('a return to the foreground syncs', async () => {
  const { backend } = await renderDataHook(useSyncedData);
  await emitAppState('background');

  await emitAppState('active');

  expect(backend.getRequests('getInstallation')).toHaveLength(2);
});
