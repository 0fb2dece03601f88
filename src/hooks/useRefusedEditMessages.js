import { useEffect, useEffectEvent } from 'react';
import { useRecoilValue } from 'recoil';

import { getRefusedEditsMessage } from '../domain/errorMessages.js';
import { refusedEditsAtom } from '../state/atoms.js';
import { useServices } from './useServices.js';

/** Reports each rolled-back edit once, also one from a headless sync. */
export function useRefusedEditMessages(showMessage) {
  const { localStore } = useServices();
  const refusedEdits = useRecoilValue(refusedEditsAtom);
  const onMessage = useEffectEvent(showMessage);

  useEffect(() => {
    if (refusedEdits.length === 0) {
      return;
    }
    onMessage(getRefusedEditsMessage(refusedEdits));
    localStore.updateData(data => ({
      ...data,
      refusedEdits: data.refusedEdits.filter(
        edit => !refusedEdits.includes(edit),
      ),
    }));
  }, [localStore, refusedEdits]);
}
