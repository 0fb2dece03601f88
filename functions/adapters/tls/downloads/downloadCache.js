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
 * that download runs, and then {value}: that of downloadBody, or null after any
 * failure. The optional request.getCacheSize(value) replaces the body's size.
 */
export function createDownloadCache() {
  const cache = new LRUCache({
    maxSize: MAX_CACHE_BYTE_COUNT,
    sizeCalculation: ({ cacheSize = 0 }) =>
      cacheSize + ENTRY_OVERHEAD_BYTE_COUNT,
  });

  async function loadValue(request, check) {
    let body = { value: null, byteCount: 0 };
    try {
      body = await downloadBody(request, check);
    } catch (error) {
      // This says nothing about the URL, so the next check tries it again.
      if (error.code === 'cancelled') {
        cache.delete(request.cacheKey);
        return null;
      }
    }
    const { value, byteCount } = body;
    cache.set(request.cacheKey, {
      ...body,
      cacheSize: value ? (request.getCacheSize?.(value) ?? byteCount) : 0,
      requestedAt: check.nowMs,
      monotonicEndMs: performance.now(),
    });
    return value;
  }

  return function getDownload(request, check) {
    let download = cache.get(request.cacheKey);
    if (!download || !isReusable(download, check)) {
      download = { pendingValue: loadValue(request, check) };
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
