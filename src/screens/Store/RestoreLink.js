import { StyleSheet } from 'react-native';

import { Spinner } from '../../components/Spinner.js';
import { TextLink } from '../../components/TextLink.js';
import { usePurchaseRestore } from '../../hooks/usePurchaseRestore.js';

export function RestoreLink() {
  const { isRestoring, startRestore } = usePurchaseRestore();

  return isRestoring ? (
    <Spinner label="Restoring purchases" />
  ) : (
    <TextLink label="Restore" style={styles.link} onPress={startRestore} />
  );
}

const styles = StyleSheet.create({
  // A native header delivers no touch outside the bounds of its item.
  link: { marginVertical: 0, marginHorizontal: 0 },
});
