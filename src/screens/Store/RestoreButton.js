import { Button } from '../../components/Button.js';
import { usePurchaseRestore } from '../../hooks/usePurchaseRestore.js';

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
