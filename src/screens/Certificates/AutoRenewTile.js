import {
  formatCount,
  isAutoRenewEnabled,
  isAutoRenewInherited,
} from '@certleaf/domain';

import { ActionTile } from '../../components/ui/ActionBar.js';
import { joinSentences } from '../../domain/format.js';
import { useCertificateActions } from '../../hooks/actions/useCertificateActions.js';
import { useSettings } from '../../hooks/data/useSettings.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';

/** A certificate's own autoRenewEnabled cannot turn off that of settings. */
function describeManualRenewal(certificateViews, settings) {
  const inheritedCount = certificateViews.filter(certificateView =>
    isAutoRenewInherited(certificateView, settings),
  ).length;
  const manualCount = certificateViews.length - inheritedCount;
  return joinSentences([
    manualCount > 0 &&
      `Marked ${formatCount(manualCount, 'certificate')} as renewing manually.`,
    inheritedCount > 0 &&
      `“Only if renewal is late” in Settings still applies to ${formatCount(inheritedCount, 'certificate')}.`,
  ]);
}

export function AutoRenewTile({ certificateViews, onSaved }) {
  const { settings } = useSettings();
  const { updateCertificates } = useCertificateActions();
  const { showMessage } = useSnackbar();
  const hasManualRenewal = certificateViews.some(
    certificateView => !isAutoRenewEnabled(certificateView, settings),
  );

  function toggleAutoRenew() {
    const certificateIds = certificateViews.map(({ id }) => id);
    updateCertificates(certificateIds, { autoRenewEnabled: hasManualRenewal });
    showMessage(
      hasManualRenewal
        ? `Marked ${formatCount(certificateIds.length, 'certificate')} as renewing automatically.`
        : describeManualRenewal(certificateViews, settings),
    );
    onSaved();
  }

  return (
    <ActionTile
      label={hasManualRenewal ? 'Auto-renews' : 'Renews manually'}
      icon={hasManualRenewal ? 'autorenew' : 'autorenew-off'}
      disabled={certificateViews.length === 0}
      onPress={toggleAutoRenew}
    />
  );
}
