import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { DeleteCertificatesDialog } from '../../components/DeleteCertificatesDialog.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { SPACING } from '../../theme.js';
import { CertificateList } from './CertificateList.js';
import { FirstLaunch } from './FirstLaunch.js';
import { ListBanners } from './ListBanners.js';
import { ListHeader } from './ListHeader.js';
import { SelectionActions, SelectionHeader } from './SelectionBars.js';
import { useCertificateList } from './useCertificateList.js';

export function CertificatesScreen() {
  const navigation = useNavigation();
  const { isLoaded, isOnline, syncNow } = useSyncStatus();
  const { deleteDialogProps, ...list } = useCertificateList();
  const { certificates, selection, rowActions } = list;
  const header = <ListHeader certificates={certificates} />;

  if (certificates.length === 0) {
    return (
      <Screen header={header} onRefresh={syncNow}>
        <ListBanners certificates={certificates} />
        {isLoaded ? <FirstLaunch /> : <Skeleton />}
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        selection.isSelecting ? (
          <SelectionHeader selection={selection} />
        ) : (
          header
        )
      }
      footer={
        selection.isSelecting && (
          <SelectionActions selection={selection} rowActions={rowActions} />
        )
      }
    >
      <CertificateList {...list} onRefresh={syncNow} />
      {!selection.isSelecting && (
        <FAB
          icon="plus"
          accessibilityLabel="Add certificate"
          disabled={!isOnline}
          style={styles.addButton}
          onPress={() => navigation.navigate('AddCertificate')}
        />
      )}
      <DeleteCertificatesDialog {...deleteDialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: {
    position: 'absolute',
    right: SPACING.screen,
    bottom: SPACING.screen,
  },
});
