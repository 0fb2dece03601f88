import { useCachedQuery } from './useCachedQuery.js';

// Each hook returns, and takes the options of, useCachedQuery.

export function useChannelsQuery(options) {
  return useCachedQuery('listChannels', {}, options);
}

/** Reads the newest page of the delivery log. */
export function useDeliveriesQuery(options) {
  return useCachedQuery('listDeliveries', {}, options);
}

export function useSnapshotsQuery(certificateId, options) {
  return useCachedQuery('listSnapshots', { certificateId }, options);
}
