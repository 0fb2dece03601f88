import { useState } from 'react';

import { ProBadge } from '../../components/ui/Badge.js';
import { BottomSheet } from '../../components/ui/BottomSheet.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useExportCsv } from '../../hooks/actions/useExportCsv.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useProNavigation } from '../../hooks/ui/useProNavigation.js';

export function ShareButton() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { proOwned } = useEntitlements();
  const { exportCsv, isExporting } = useExportCsv();
  const openProScreen = useProNavigation();

  function shareCsv() {
    setIsSheetVisible(false);
    exportCsv();
  }

  function openReport() {
    setIsSheetVisible(false);
    openProScreen('Report');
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
        title="Share the report"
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
