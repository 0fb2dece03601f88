import { useCallback, useEffect, useRef, useState } from 'react';
import { useRecoilValue } from 'recoil';

import {
  getQueryId,
  upsertQueryResult,
} from '../../domain/sync/queryResults.js';
import { isLoadedAtom, isOnlineAtom } from '../../state/atoms.js';
import { queryResultSelector } from '../../state/selectors.js';
import { useRetryAfterSync } from '../effects/useRetryAfterSync.js';
import { useServices } from '../useServices.js';

/**
 * Returns the cached response of a backend read. While isEnabled, it requests
 * a new one on mount, on reconnect and when refreshKey changes.
 *
 * isLoading is true only while there is nothing to show. error is null during
 * a retry, whereas refreshError says that data is stale until one succeeds.
 * reloadQuery never rejects.
 */
export function useCachedQuery(
  functionName,
  request = {},
  { isEnabled = true, refreshKey = null } = {},
) {
  const { api, clock, localStore } = useServices();
  const isLoaded = useRecoilValue(isLoadedAtom);
  const isOnline = useRecoilValue(isOnlineAtom);
  const queryResult = useRecoilValue(
    queryResultSelector(getQueryId(functionName, request)),
  );
  const data = queryResult?.response ?? null;
  const [lastError, setLastError] = useState(null);
  const [isRequesting, setIsRequesting] = useState(false);
  const error = isEnabled && !isRequesting ? lastError : null;
  const lastRequestNumber = useRef(0);
  // Callers pass a new request object on every render.
  const requestJson = JSON.stringify(request);

  const reloadQuery = useCallback(async () => {
    lastRequestNumber.current += 1;
    const requestNumber = lastRequestNumber.current;
    const isLatest = () => requestNumber === lastRequestNumber.current;
    const query = { functionName, request: JSON.parse(requestJson) };
    let requestError = null;
    setIsRequesting(true);
    try {
      const response = await api.callFunction(functionName, query.request);
      if (isLatest()) {
        await localStore.updateData(localData =>
          upsertQueryResult(
            localData,
            { ...query, response },
            clock.getNowMs(),
          ),
        );
      }
    } catch (apiError) {
      requestError = apiError;
    }
    if (isLatest()) {
      setLastError(requestError);
      setIsRequesting(false);
    }
  }, [api, clock, localStore, functionName, requestJson]);

  useEffect(() => {
    if (isEnabled && isLoaded) {
      reloadQuery();
    }
  }, [reloadQuery, isEnabled, isLoaded, isOnline, refreshKey]);

  useRetryAfterSync(error, reloadQuery);

  return {
    data,
    lastSyncedAt: queryResult?.storedAt ?? null,
    isLoading: isEnabled && data === null && error === null,
    error,
    refreshError: data === null ? null : lastError,
    reloadQuery,
  };
}
