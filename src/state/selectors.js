import { getCertificateState } from '@certleaf/domain';
import { selector, selectorFamily } from 'recoil';

import { isSameJson } from '../domain/equality.js';
import { memoizeByObject } from '../domain/memoize.js';
import { getOwnedEntitlements } from '../domain/sync/localData.js';
import { isAwaitingCheck } from '../domain/sync/syncSchedule.js';
import { getUnloadedUnreadCount } from '../domain/sync/unreadCount.js';
import {
  certificatesAtom,
  eventsAtom,
  hasOlderEventsAtom,
  installationAtom,
  keptEntitlementsAtom,
  nowMsAtom,
  queryResultsAtom,
  settingsAtom,
  unreadEventCountAtom,
} from './atoms.js';

// By default, Recoil keeps every value that a selector has ever returned.
const KEEP_LAST_VALUE = { cachePolicy_UNSTABLE: { eviction: 'most-recent' } };

const lastViewByCertificate = new WeakMap();

/** Returns the same object while certificate and its state are unchanged. */
const toCertificateView = memoizeByObject((certificate, settings, nowMs) => {
  const state = getCertificateState(certificate, settings, nowMs);
  if (!isSameJson(lastViewByCertificate.get(certificate)?.state, state)) {
    lastViewByCertificate.set(certificate, {
      state,
      certificateView: { ...certificate, ...state },
    });
  }
  return lastViewByCertificate.get(certificate).certificateView;
});

export const certificateViewsSelector = selector({
  key: 'certificateViews',
  get: ({ get }) => {
    const settings = get(settingsAtom);
    const nowMs = get(nowMsAtom);
    return get(certificatesAtom).map(certificate =>
      toCertificateView(certificate, settings, nowMs),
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

export const queryResultSelector = selectorFamily({
  key: 'queryResult',
  get:
    queryId =>
    ({ get }) =>
      get(queryResultsAtom).find(({ id }) => id === queryId) ?? null,
  ...KEEP_LAST_VALUE,
});

export const entitlementsSelector = selector({
  key: 'entitlements',
  get: ({ get }) => {
    const entitlements = getOwnedEntitlements({
      installation: get(installationAtom),
      keptEntitlements: get(keptEntitlementsAtom),
    });
    const usedSlotCount = get(certificatesAtom).length;
    return {
      ...entitlements,
      usedSlotCount,
      freeSlotCount: Math.max(0, entitlements.slotTotal - usedSlotCount),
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

export const unloadedUnreadCountSelector = selector({
  key: 'unloadedUnreadCount',
  get: ({ get }) =>
    getUnloadedUnreadCount({
      events: get(eventsAtom),
      hasOlderEvents: get(hasOlderEventsAtom),
      unreadEventCount: get(unreadEventCountAtom),
    }),
  ...KEEP_LAST_VALUE,
});
