import { applyEdit } from '../../domain/edits.js';
import { EMPTY_LOCAL_DATA } from '../../domain/localData.js';
import { isSameJson, reuseEqualRecords } from '../../domain/records.js';
import { createTaskQueue } from '../createTaskQueue.js';
import { createCache } from './createCache.js';

/** Applies the queued edits. What is unchanged keeps its object identity. */
function deriveState(data, previousState) {
  const state = data.queuedEdits.reduce(applyEdit, data);
  const reuseEqualValue = name =>
    isSameJson(previousState[name], state[name])
      ? previousState[name]
      : state[name];
  return {
    ...state,
    installation: reuseEqualValue('installation'),
    settings: reuseEqualValue('settings'),
    certificates: reuseEqualRecords(
      previousState.certificates,
      state.certificates,
    ),
    events: reuseEqualRecords(previousState.events, state.events),
  };
}

/**
 * The app's data, shared by the screens and the headless tasks. "Data" is what
 * the backend has confirmed; "state" is that with the queued edits applied.
 */
export function createLocalStore({ storage, crashReporter }) {
  const cache = createCache({ storage, crashReporter });
  const writeQueue = createTaskQueue();
  const listeners = new Set();
  let data = EMPTY_LOCAL_DATA;
  let state = EMPTY_LOCAL_DATA;
  let loadPromise = null;

  // The app keeps working from memory when storage fails.
  const reportStorageError = error => crashReporter.reportError(error);

  function setData(nextData) {
    data = nextData;
    state = deriveState(data, state);
    listeners.forEach(listener => listener(state));
  }

  async function readCache() {
    let cachedData = {};
    try {
      cachedData = await cache.readData();
    } catch (error) {
      reportStorageError(error);
    }
    setData({ ...data, ...cachedData, isLoaded: true });
  }

  function load() {
    loadPromise ??= readCache();
    return loadPromise;
  }

  /** Replaces the data with getNextData(data). Resolves once it is saved. */
  async function updateData(getNextData) {
    if (!data.isLoaded) {
      await load();
    }
    setData(getNextData(data));
    await writeQueue.runCoalescedTask(() =>
      cache.writeData(data).catch(reportStorageError),
    );
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {
    load,
    subscribe,
    updateData,
    setFields: fields => updateData(current => ({ ...current, ...fields })),
    getData: () => data,
    getState: () => state,
    getCachedValue: key => data.cachedValues[key] ?? null,
    setCachedValue: (key, value) =>
      updateData(current => ({
        ...current,
        cachedValues: { ...current.cachedValues, [key]: value },
      })),
  };
}
