import { formatCount } from '@certleaf/domain';

import { Banner } from '../../components/ui/Banner.js';
import { filterByOutcome } from '../../domain/import/importPreview.js';
import { usePurchaseRestore } from '../../hooks/actions/usePurchaseRestore.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';

/** On a new phone, the slots for a backup may already have been bought. */
export function MissingSlotsBanner({ rows }) {
  const { isOnline } = useSyncStatus();
  const { isRestoring, startRestore } = usePurchaseRestore();
  const overLimitCount = filterByOutcome(rows, 'slotLimit').length;
  if (overLimitCount === 0 || !isOnline) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      title={`No slot for ${formatCount(overLimitCount, 'certificate')}`}
      message="If you bought slots before, restore your purchases first."
      actionLabel={isRestoring ? 'Restoring…' : 'Restore purchases'}
      onAction={isRestoring ? undefined : startRestore}
    />
  );
}
