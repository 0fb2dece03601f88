import { formatShortList, getTargetHost } from '@certleaf/domain';
import { useState } from 'react';

import { DeleteCertificatesDialog } from '../../components/certificates/DeleteCertificatesDialog.js';
import { Banner } from '../../components/ui/Banner.js';

function getBannerText(hosts) {
  if (hosts.length === 1) {
    return {
      title: '1 domain isn’t publicly reachable',
      message: `${hosts[0]} can’t be checked, but uses a slot.`,
      actionLabel: 'Remove it',
    };
  }
  return {
    title: `${hosts.length} domains aren’t publicly reachable`,
    message: `They can’t be checked, but each uses a slot: ${formatShortList(hosts)}.`,
    actionLabel: 'Remove them',
  };
}

/** Offers to remove the imported names that have no public address. */
export function NonPublicBanner({ certificateViews }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  return (
    <>
      <Banner
        tone="warning"
        icon="earth-off"
        {...getBannerText(certificateViews.map(getTargetHost))}
        onAction={() => setIsConfirming(true)}
      />
      <DeleteCertificatesDialog
        isVisible={isConfirming}
        certificateViews={certificateViews}
        onDeleted={closeDialog}
        onDismiss={closeDialog}
      />
    </>
  );
}
