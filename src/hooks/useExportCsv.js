import { shareStatusCsv } from '../application/fleet/exportFiles.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useCertificates } from './useCertificates.js';
import { useServices } from './useServices.js';
import { useSnackbar } from './useSnackbar.js';

export function useExportCsv() {
  const services = useServices();
  const certificates = useCertificates();
  const { showMessage } = useSnackbar();
  const { runAction, isRunning } = useAsyncAction(() =>
    certificates.length > 0
      ? shareStatusCsv(services, certificates)
      : showMessage('Nothing to export yet. Add a domain first.'),
  );

  return { exportCsv: runAction, isExporting: isRunning };
}
