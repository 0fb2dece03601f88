import { ListRow } from '../../components/ui/ListRow.js';
import { usePurchaseRestore } from '../../hooks/actions/usePurchaseRestore.js';

export function RestorePurchasesRow() {
  const { isRestoring, startRestore } = usePurchaseRestore();

  return (
    <ListRow
      icon="receipt-text-outline"
      title="Restore purchases"
      hasChevron
      isLoading={isRestoring}
      onPress={startRestore}
    />
  );
}
