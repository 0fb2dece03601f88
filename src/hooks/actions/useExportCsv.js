import { shareStatusCsv } from '../../application/export/exportFiles.js';
import { useCertificateViews } from '../data/useCertificateViews.js';
import { useSnackbar } from '../ui/useSnackbar.js';
import { useServices } from '../useServices.js';
import { useAsyncAction } from './useAsyncAction.js';

/** Exports the certificates with tag, or all when it is null. */
export function useExportCsv(tag = null) {
  const services = useServices();
  const certificateViews = useCertificateViews();
  const { showMessage } = useSnackbar();
  const { runAction, isRunning } = useAsyncAction(() =>
    certificateViews.length > 0
      ? shareStatusCsv(services, certificateViews, tag)
      : showMessage('Nothing to export yet. Add a domain first.'),
  );

  return { exportCsv: runAction, isExporting: isRunning };
}
