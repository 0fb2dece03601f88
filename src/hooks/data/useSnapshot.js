import { useEffect } from 'react';

import { syncData } from '../../application/sync/syncData.js';
import { useServices } from '../useServices.js';
import { useCachedQuery } from './useCachedQuery.js';

/**
 * Returns the certificate's current snapshot: null before the first one and
 * while only that of a replaced leaf is cached. certificate may be null.
 */
export function useSnapshot(certificate) {
  const snapshotId = certificate?.currentSnapshotId ?? null;
  const { data, error, reload } = useCachedQuery(
    'getCertificate',
    { certificateId: certificate?.id },
    {
      isEnabled: snapshotId !== null,
      // Any check can change the chain, TLS version or cipher of a snapshot.
      refreshKey: certificate?.lastCheckedAt,
    },
  );
  const snapshot = data?.snapshot?.id === snapshotId ? data.snapshot : null;
  const isLoading = snapshotId !== null && snapshot === null && error === null;

  const services = useServices();
  const isRecordStale = data?.certificate.version > certificate?.version;
  useEffect(() => {
    if (isRecordStale) {
      syncData(services);
    }
  }, [services, isRecordStale]);

  return { snapshot, isLoading, error, reload };
}
