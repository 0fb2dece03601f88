import { MINUTE_MS } from '@certleaf/domain';
import { LRUCache } from 'lru-cache';

import { downloadBody, LARGE_BODY_BYTE_COUNT } from './downloadBody.js';

// Longer than a job runs, so that a job downloads each URL once.
const MAX_AGE_MS = 15 * MINUTE_MS;
const MAX_CACHE_BYTE_COUNT = 96 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTE_COUNT = 4096;

/**
 * Returns getDownload(request, check), which starts a download unless one for
 * request.cacheKey can be reused. It returns {pendingValue}, a promise, while
 * that download runs, and then {value}. The value is request.decodeBody(body),
 * or null after any failure. downloadBody reads the rest of request.
 */
export function createDownloadCache(network, timeoutMs) {
  const cache = new LRUCache({
    maxSize: MAX_CACHE_BYTE_COUNT,
    sizeCalculation: ({ byteCount = 0 }) =>
      byteCount + ENTRY_OVERHEAD_BYTE_COUNT,
  });

  async function loadValue(request, nowMs) {
    const response = await downloadBody(network, request, timeoutMs)
      .then(body => ({
        value: request.decodeBody(body),
        byteCount: body.length,
      }))
      .catch(() => ({ value: null, byteCount: 0 }));
    cache.set(request.cacheKey, {
      ...response,
      requestedAt: nowMs,
      monotonicEndMs: performance.now(),
    });
    return response.value;
  }

  return function getDownload(request, check) {
    let download = cache.get(request.cacheKey);
    if (!download || !isReusable(download, check)) {
      download = { pendingValue: loadValue(request, check.nowMs) };
      cache.set(request.cacheKey, download);
    }
    return download;
  };
}

/** An on-demand check repeats the small and the failed downloads before it. */
function isReusable(download, { nowMs, isOnDemand, monotonicStartMs }) {
  if (download.pendingValue || download.monotonicEndMs > monotonicStartMs) {
    return true;
  }
  return (
    Math.abs(nowMs - download.requestedAt) < MAX_AGE_MS &&
    (!isOnDemand || download.byteCount > LARGE_BODY_BYTE_COUNT)
  );
}
