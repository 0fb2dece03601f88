import { useState } from 'react';

import { ProBadge } from '../../components/ui/Badge.js';
import { BottomSheet } from '../../components/ui/BottomSheet.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useExportCsv } from '../../hooks/actions/useExportCsv.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useProNavigation } from '../../hooks/ui/useProNavigation.js';

/** Shares the certificates with tag, or all when it is null. */
export function ShareButton({ tag }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { proOwned } = useEntitlements();
  const { exportCsv, isExporting } = useExportCsv(tag);
  const openProScreen = useProNavigation();

  function shareCsv() {
    setIsSheetVisible(false);
    exportCsv();
  }

  function openReport() {
    setIsSheetVisible(false);
    openProScreen('Report', { tag });
  }

  return (
    <>
      <IconButton
        icon="export-variant"
        label="Share report"
        isLoading={isExporting}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={
          tag === null ? 'Share the report' : `Share the report for ${tag}`
        }
        onDismiss={() => setIsSheetVisible(false)}
      >
        <ListRow
          icon="file-delimited-outline"
          title="CSV spreadsheet"
          subtitle="One row for each certificate"
          onPress={shareCsv}
        />
        <ListRow
          icon="file-document-outline"
          title="PDF report"
          subtitle="For clients and audits"
          trailing={<ProBadge isLocked={!proOwned} />}
          onPress={openReport}
        />
      </BottomSheet>
    </>
  );
}
