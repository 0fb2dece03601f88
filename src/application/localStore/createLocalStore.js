import { isSameJson } from '../../domain/equality.js';
import { applyEdit } from '../../domain/sync/edits.js';
import { EMPTY_LOCAL_DATA } from '../../domain/sync/localData.js';
import { reuseEqualRecords } from '../../domain/sync/mergeRecords.js';
import { createTaskQueue } from '../createTaskQueue.js';
import { createCache } from './createCache.js';

/** Applies the queued edits. What is unchanged keeps its object identity. */
function applyQueuedEdits(confirmedData, previousData) {
  const optimisticData = confirmedData.queuedEdits.reduce(
    applyEdit,
    confirmedData,
  );
  const reuseEqualValue = name =>
    isSameJson(previousData[name], optimisticData[name])
      ? previousData[name]
      : optimisticData[name];
  return {
    ...optimisticData,
    installation: reuseEqualValue('installation'),
    settings: reuseEqualValue('settings'),
    certificates: reuseEqualRecords(
      previousData.certificates,
      optimisticData.certificates,
    ),
    events: reuseEqualRecords(previousData.events, optimisticData.events),
  };
}

/**
 * The app's data, shared by the screens and the headless tasks. confirmedData
 * is what the backend has confirmed; optimisticData has the queued edits applied.
 */
export function createLocalStore({ storage, crashReporter }) {
  const cache = createCache({ storage, crashReporter });
  const writeQueue = createTaskQueue();
  const listeners = new Set();
  let confirmedData = EMPTY_LOCAL_DATA;
  let optimisticData = EMPTY_LOCAL_DATA;
  let loadPromise = null;
  // While false, the app works from memory and does not overwrite the cache.
  let isCacheRead = false;

  function setConfirmedData(nextData) {
    confirmedData = nextData;
    optimisticData = applyQueuedEdits(confirmedData, optimisticData);
    listeners.forEach(listener => listener(optimisticData));
  }

  async function readCache() {
    let cachedData = { queuedEdits: [] };
    try {
      cachedData = await cache.readData();
      isCacheRead = true;
    } catch (error) {
      crashReporter.reportError(error);
    }
    setConfirmedData({
      ...confirmedData,
      ...cachedData,
      queuedEdits: [...cachedData.queuedEdits, ...confirmedData.queuedEdits],
      isLoaded: true,
    });
  }

  function loadCache() {
    loadPromise ??= readCache();
    return loadPromise;
  }

  /** Like loadCache, but repeats a failed read. It replaces the cursors, so call it before a pull. */
  function retryLoadCache() {
    if (confirmedData.isLoaded && !isCacheRead) {
      loadPromise = null;
    }
    return loadCache();
  }

  async function writeCache() {
    if (!isCacheRead) {
      return false;
    }
    try {
      await cache.writeData(confirmedData);
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      return false;
    }
  }

  /** Replaces the data with getNextData(data). Resolves to whether it was saved. */
  async function updateData(getNextData) {
    if (!confirmedData.isLoaded) {
      await loadCache();
    }
    setConfirmedData(getNextData(confirmedData));
    return writeQueue.runCoalescedTask(writeCache);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {
    loadCache,
    retryLoadCache,
    subscribe,
    updateData,
    setFields: fields => updateData(data => ({ ...data, ...fields })),
    getConfirmedData: () => confirmedData,
    getOptimisticData: () => optimisticData,
    getCachedValue: key => confirmedData.cachedValues[key] ?? null,
    setCachedValue: (key, value) =>
      updateData(data => ({
        ...data,
        cachedValues: { ...data.cachedValues, [key]: value },
      })),
  };
}
