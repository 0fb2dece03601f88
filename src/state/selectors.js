import { FREE_SLOT_COUNT, getCertificateState } from '@certleaf/domain';
import { selector, selectorFamily } from 'recoil';

import { isSameJson } from '../domain/records.js';
import { isAwaitingCheck } from '../domain/syncSchedule.js';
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
function mergeCertificateState(record, settings, nowMs) {
  const state = getCertificateState(record, settings, nowMs);
  if (!isSameJson(lastResultsByRecord.get(record)?.state, state)) {
    lastResultsByRecord.set(record, {
      state,
      certificate: { ...record, ...state },
    });
  }
  return lastResultsByRecord.get(record).certificate;
}

export const currentCertificatesSelector = selector({
  key: 'currentCertificates',
  get: ({ get }) => {
    const settings = get(settingsAtom);
    const nowMs = get(nowMsAtom);
    return get(certificatesAtom).map(record =>
      mergeCertificateState(record, settings, nowMs),
    );
  },
  ...KEEP_LAST_VALUE,
});

export const certificateSelector = selectorFamily({
  key: 'certificate',
  get:
    certificateId =>
    ({ get }) =>
      get(currentCertificatesSelector).find(({ id }) => id === certificateId) ??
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
