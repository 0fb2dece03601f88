import { applyEdit } from '../../domain/sync/edits.js';
import { EMPTY_LOCAL_DATA } from '../../domain/sync/localData.js';
import {
  isSameJson,
  reuseEqualRecords,
} from '../../domain/sync/mergeRecords.js';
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

  // The app keeps working from memory when storage fails.
  const reportStorageError = error => crashReporter.reportError(error);

  function setConfirmedData(nextData) {
    confirmedData = nextData;
    optimisticData = applyQueuedEdits(confirmedData, optimisticData);
    listeners.forEach(listener => listener(optimisticData));
  }

  async function readCache() {
    let cachedData = {};
    try {
      cachedData = await cache.readData();
    } catch (error) {
      reportStorageError(error);
    }
    setConfirmedData({ ...confirmedData, ...cachedData, isLoaded: true });
  }

  function loadCache() {
    loadPromise ??= readCache();
    return loadPromise;
  }

  /** Replaces the data with getNextData(data). Resolves once it is saved. */
  async function updateData(getNextData) {
    if (!confirmedData.isLoaded) {
      await loadCache();
    }
    setConfirmedData(getNextData(confirmedData));
    await writeQueue.runCoalescedTask(() =>
      cache.writeData(confirmedData).catch(reportStorageError),
    );
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {
    loadCache,
    subscribe,
    updateData,
    setFields: fields => updateData(current => ({ ...current, ...fields })),
    getConfirmedData: () => confirmedData,
    getOptimisticData: () => optimisticData,
    getCachedValue: key => confirmedData.cachedValues[key] ?? null,
    setCachedValue: (key, value) =>
      updateData(current => ({
        ...current,
        cachedValues: { ...current.cachedValues, [key]: value },
      })),
  };
}
