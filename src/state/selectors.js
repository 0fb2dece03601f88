import { FREE_SLOT_COUNT, getCertificateState } from '@certleaf/domain';
import { selector, selectorFamily } from 'recoil';

import { isSameJson } from '../domain/sync/mergeRecords.js';
import { isAwaitingCheck } from '../domain/sync/syncSchedule.js';
import {
  certificatesAtom,
  installationAtom,
  nowMsAtom,
  queryResultsAtom,
  settingsAtom,
} from './atoms.js';

// By default, Recoil keeps every value that a selector has ever returned.
const KEEP_LAST_VALUE = { cachePolicy_UNSTABLE: { eviction: 'most-recent' } };

const lastResultsByRecord = new WeakMap();

/** Returns the same object while the record and its state are unchanged. */
function toCertificateView(record, settings, nowMs) {
  const state = getCertificateState(record, settings, nowMs);
  if (!isSameJson(lastResultsByRecord.get(record)?.state, state)) {
    lastResultsByRecord.set(record, {
      state,
      certificateView: { ...record, ...state },
    });
  }
  return lastResultsByRecord.get(record).certificateView;
}

export const certificateViewsSelector = selector({
  key: 'certificateViews',
  get: ({ get }) => {
    const settings = get(settingsAtom);
    const nowMs = get(nowMsAtom);
    return get(certificatesAtom).map(record =>
      toCertificateView(record, settings, nowMs),
    );
  },
  ...KEEP_LAST_VALUE,
});

export const certificateViewSelector = selectorFamily({
  key: 'certificateView',
  get:
    certificateId =>
    ({ get }) =>
      get(certificateViewsSelector).find(({ id }) => id === certificateId) ??
      null,
  ...KEEP_LAST_VALUE,
});

export const queryResponseSelector = selectorFamily({
  key: 'queryResponse',
  get:
    queryId =>
    ({ get }) =>
      get(queryResultsAtom).find(({ id }) => id === queryId)?.response ?? null,
  ...KEEP_LAST_VALUE,
});

export const entitlementsSelector = selector({
  key: 'entitlements',
  get: ({ get }) => {
    const installation = get(installationAtom);
    const slotTotal = installation?.slotTotal ?? FREE_SLOT_COUNT;
    const usedSlotCount = get(certificatesAtom).length;
    return {
      proOwned: installation?.proOwned ?? false,
      slotTotal,
      usedSlotCount,
      freeSlotCount: Math.max(0, slotTotal - usedSlotCount),
      ownedProductIds: installation?.ownedProductIds ?? [],
    };
  },
  ...KEEP_LAST_VALUE,
});

/** How many certificates wait for a cloud check, as after an import. */
export const dueCheckCountSelector = selector({
  key: 'dueCheckCount',
  get: ({ get }) => {
    const nowMs = get(nowMsAtom);
    return get(certificatesAtom).filter(certificate =>
      isAwaitingCheck(certificate, nowMs),
    ).length;
  },
  ...KEEP_LAST_VALUE,
});
