import { useMemo, useState } from 'react';

import { importRows } from '../../application/import/importRows.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useCertificateViews } from '../../hooks/data/useCertificateViews.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useServices } from '../../hooks/useServices.js';
import { getImportSummary } from './importSummary.js';

/** importableCount is how many rows over the limit fit after a slot purchase. */
export function useImportSummary(initialRows) {
  const services = useServices();
  const certificateViews = useCertificateViews();
  const { freeSlotCount } = useEntitlements();
  const [rows, setRows] = useState(initialRows);
  const summary = useMemo(
    () => getImportSummary(rows, certificateViews),
    [rows, certificateViews],
  );
  const { runAction, isRunning } = useAsyncAction(async () =>
    setRows(await importRows(services, rows)),
  );

  return {
    summary,
    importableCount: Math.min(summary.overLimitCount, freeSlotCount),
    importRemaining: runAction,
    isImporting: isRunning,
  };
}
