import { Spinner } from '../../components/Spinner.js';
import { TextLink } from '../../components/TextLink.js';
import { usePurchaseRestore } from '../../hooks/usePurchaseRestore.js';

export function RestoreLink() {
  const { isRestoring, startRestore } = usePurchaseRestore();

  return isRestoring ? (
    <Spinner label="Restoring purchases" />
  ) : (
    <TextLink label="Restore" onPress={startRestore} />
  );
}
