import { useRecoilValue } from 'recoil';

import {
  DELETION_NOTICE,
  DELETION_NOTICE_KEY,
  dismissDeletionNotice,
  dismissRejectedEdit,
} from '../../application/sync/syncNotices.js';
import { getErrorMessage } from '../../domain/errors/errorMessages.js';
import { useCachedValue } from '../../hooks/data/useCachedValue.js';
import { useServices } from '../../hooks/useServices.js';
import { rejectedEditsAtom } from '../../state/atoms.js';
import { Banner } from '../ui/Banner.js';

/** Shows the oldest rejected edit; dismissing it reveals the next. */
function RejectedEditBanner() {
  const services = useServices();
  const [rejectedEdit, ...laterEdits] = useRecoilValue(rejectedEditsAtom);
  if (!rejectedEdit) {
    return null;
  }
  const { description = 'save a change' } = rejectedEdit;
  const outcome =
    laterEdits.length === 0
      ? 'The change was undone.'
      : `This change and ${laterEdits.length} more were undone.`;
  return (
    <Banner
      tone="danger"
      icon="undo-variant"
      title={`Couldn’t ${description}`}
      message={`${outcome} ${getErrorMessage(rejectedEdit)}`}
      onDismiss={() => dismissRejectedEdit(services, rejectedEdit)}
    />
  );
}

export function SyncNotices() {
  const services = useServices();
  const isDeletionNoticeShown = useCachedValue(DELETION_NOTICE_KEY);
  return (
    <>
      {isDeletionNoticeShown && (
        <Banner
          tone="neutral"
          icon="cellphone-off"
          {...DELETION_NOTICE}
          onDismiss={() => dismissDeletionNotice(services)}
        />
      )}
      <RejectedEditBanner />
    </>
  );
}
