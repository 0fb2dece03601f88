import { DeleteCertificatesDialog } from '../../components/certificates/DeleteCertificatesDialog.js';
import { Screen } from '../../components/ui/Screen.js';
import { Skeleton } from '../../components/ui/Skeleton.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { CertificateList } from './CertificateList.js';
import { FirstLaunch } from './FirstLaunch.js';
import { FloatingAddButton } from './FloatingAddButton.js';
import { ListBanners } from './ListBanners.js';
import { ListHeader } from './ListHeader.js';
import { SelectionActions, SelectionHeader } from './SelectionBars.js';
import { TagSheet } from './TagSheet.js';
import { useCertificateList } from './useCertificateList.js';

export function CertificatesScreen() {
  const { isLoaded, syncNow } = useSyncStatus();
  const { getOverlayProps, ...list } = useCertificateList();
  const { certificateViews, query, selection, rowActions } = list;
  const header = (
    <ListHeader
      certificateViews={certificateViews}
      onShowAttention={() => query.openLink({ statusFilter: 'attention' })}
    />
  );

  if (certificateViews.length === 0) {
    return (
      <Screen header={header} onRefresh={syncNow}>
        <ListBanners certificateViews={certificateViews} />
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
        selection.isSelecting ? (
          <SelectionActions selection={selection} rowActions={rowActions} />
        ) : (
          <FloatingAddButton />
        )
      }
      isFooterFloating={!selection.isSelecting}
    >
      <CertificateList
        // Each link opens the list at its top.
        key={query.linkCount}
        {...list}
        onRefresh={syncNow}
      />
      <DeleteCertificatesDialog
        {...getOverlayProps('delete')}
        onDeleted={selection.endSelection}
      />
      <TagSheet {...getOverlayProps('tags')} onSaved={selection.endSelection} />
    </Screen>
  );
}
