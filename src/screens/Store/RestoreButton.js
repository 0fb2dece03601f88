import { Button } from '../../components/ui/Button.js';
import { usePurchaseRestore } from '../../hooks/actions/usePurchaseRestore.js';

export function RestoreButton() {
  const { isRestoring, startRestore } = usePurchaseRestore();
  return (
    <Button
      label="Restore"
      variant="text"
      isCompact
      isLoading={isRestoring}
      onPress={startRestore}
    />
  );
}
