import { useState } from 'react';

import { ProBadge } from '../../components/Badge.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { IconButton } from '../../components/IconButton.js';
import { ListRow } from '../../components/ListRow.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useExportCsv } from '../../hooks/useExportCsv.js';
import { useProNavigation } from '../../hooks/useProNavigation.js';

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
