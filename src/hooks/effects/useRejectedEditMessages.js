import { useEffect, useEffectEvent } from 'react';
import { useRecoilValue } from 'recoil';

import { getRejectedEditsMessage } from '../../domain/errors/errorMessages.js';
import { rejectedEditsAtom } from '../../state/atoms.js';
import { useServices } from '../useServices.js';

/** Reports each rolled-back edit once, also one from a headless sync. */
export function useRejectedEditMessages(showMessage) {
  const { localStore } = useServices();
  const rejectedEdits = useRecoilValue(rejectedEditsAtom);
  const onMessage = useEffectEvent(showMessage);

  useEffect(() => {
    if (rejectedEdits.length === 0) {
      return;
    }
    onMessage(getRejectedEditsMessage(rejectedEdits));
    localStore.updateData(data => ({
      ...data,
      rejectedEdits: data.rejectedEdits.filter(
        edit => !rejectedEdits.includes(edit),
      ),
    }));
  }, [localStore, rejectedEdits]);
}
