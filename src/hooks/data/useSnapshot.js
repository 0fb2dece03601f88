import { useEffect } from 'react';

import { syncData } from '../../application/sync/syncData.js';
import { useServices } from '../useServices.js';
import { useCachedQuery } from './useCachedQuery.js';

/**
 * Returns the snapshot snapshotId, by default the current one: null for a null
 * id and while only older snapshots are cached. certificate may be null.
 */
export function useSnapshot(
  certificate,
  snapshotId = certificate?.currentSnapshotId ?? null,
) {
  const { data, ...query } = useCachedQuery(
    'getCertificate',
    { certificateId: certificate?.id },
    {
      isEnabled: snapshotId !== null,
      // Any check can change the chain, TLS version or cipher of a snapshot.
      refreshKey: certificate?.lastCheckedAt,
    },
  );
  const snapshot =
    [data?.snapshot, ...(data?.otherSnapshots ?? [])].find(
      candidate => candidate?.id === snapshotId,
    ) ?? null;
  const isLoading =
    snapshotId !== null && snapshot === null && query.error === null;

  const services = useServices();
  const isRecordStale = data?.certificate.version > certificate?.version;
  useEffect(() => {
    if (isRecordStale) {
      syncData(services);
    }
  }, [services, isRecordStale]);

  return { ...query, snapshot, isLoading };
}
