import { useMemo, useState } from 'react';

import { importRows } from '../../application/fleet/importRows.js';
import { getImportSummary } from '../../domain/importSummary.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCertificates } from '../../hooks/useCertificates.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useServices } from '../../hooks/useServices.js';

/** importableCount is how many rows over the limit fit after a slot purchase. */
export function useImportSummary(initialRows) {
  const services = useServices();
  const certificates = useCertificates();
  const { freeSlotCount } = useEntitlements();
  const [rows, setRows] = useState(initialRows);
  const summary = useMemo(
    () => getImportSummary(rows, certificates),
    [rows, certificates],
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
