import { SECOND_MS } from '@certleaf/domain';
import { useEffect } from 'react';
import { RecoilRoot, useRecoilCallback } from 'recoil';

import { MIRRORED_ATOMS, nowMsAtom } from './atoms.js';
import { ServicesContext } from './ServicesContext.js';

// Every change of nowMsAtom renders whatever shows a time.
const CLOCK_RESOLUTION_MS = 30 * SECOND_MS;

function copyToAtoms(set, { clock, localStore }) {
  const optimisticData = localStore.getOptimisticData();
  for (const fieldAtom of MIRRORED_ATOMS) {
    set(fieldAtom, optimisticData[fieldAtom.key]);
  }
  const nowMs = clock.getNowMs();
  set(nowMsAtom, shownMs =>
    Math.abs(nowMs - shownMs) >= CLOCK_RESOLUTION_MS ? nowMs : shownMs,
  );
}

function LocalStoreMirror({ services }) {
  const updateAtoms = useRecoilCallback(
    ({ set }) =>
      () =>
        copyToAtoms(set, services),
    [services],
  );

  useEffect(() => {
    const unsubscribe = services.localStore.subscribe(updateAtoms);
    const intervalId = setInterval(updateAtoms, CLOCK_RESOLUTION_MS);
    updateAtoms();
    services.localStore.loadCache();
    return () => {
      unsubscribe();
      clearInterval(intervalId);
    };
  }, [services, updateAtoms]);

  return null;
}

/** Gives the hooks the services, and the local store as Recoil state. */
export function ServicesProvider({ services, children }) {
  return (
    <ServicesContext value={services}>
      <RecoilRoot initializeState={({ set }) => copyToAtoms(set, services)}>
        <LocalStoreMirror services={services} />
        {children}
      </RecoilRoot>
    </ServicesContext>
  );
}
