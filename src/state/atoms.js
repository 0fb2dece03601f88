import { atom } from 'recoil';

import { EMPTY_LOCAL_DATA } from '../domain/sync/localData.js';

/** Atoms that mirror the local store's field of the same name as their key. */
export const MIRRORED_ATOMS = [];

function createMirroredAtom(fieldName) {
  const fieldAtom = atom({
    key: fieldName,
    default: EMPTY_LOCAL_DATA[fieldName],
  });
  MIRRORED_ATOMS.push(fieldAtom);
  return fieldAtom;
}

export const installationAtom = createMirroredAtom('installation');
export const keptEntitlementsAtom = createMirroredAtom('keptEntitlements');
export const settingsAtom = createMirroredAtom('settings');
export const certificatesAtom = createMirroredAtom('certificates');
export const eventsAtom = createMirroredAtom('events');
export const hasOlderEventsAtom = createMirroredAtom('hasOlderEvents');
export const unreadEventCountAtom = createMirroredAtom('unreadEventCount');
export const queryResultsAtom = createMirroredAtom('queryResults');
export const cachedValuesAtom = createMirroredAtom('cachedValues');
export const queuedEditsAtom = createMirroredAtom('queuedEdits');
export const rejectedEditsAtom = createMirroredAtom('rejectedEdits');
export const isLoadedAtom = createMirroredAtom('isLoaded');
export const isConnectedAtom = createMirroredAtom('isConnected');
export const isOnlineAtom = createMirroredAtom('isOnline');
export const isSyncingAtom = createMirroredAtom('isSyncing');
export const lastSyncedAtAtom = createMirroredAtom('lastSyncedAt');
export const syncErrorAtom = createMirroredAtom('syncError');
export const editErrorAtom = createMirroredAtom('editError');

export const nowMsAtom = atom({ key: 'nowMs', default: 0 });
