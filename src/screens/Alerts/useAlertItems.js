import { buildAlertItems, getAlertType } from '@certleaf/domain';
import { useMemo } from 'react';

import { useCertificateViews } from '../../hooks/data/useCertificateViews.js';
import { useSettings } from '../../hooks/data/useSettings.js';
import { omitRedundantHints } from './itemHints.js';

function isUnresolved({ event, leftCount }) {
  return leftCount > 0 && getAlertType(event).severity !== 'ok';
}

/** Returns the items of events. With a certificateId, they have no other host. */
export function useAlertItems(events, { certificateId, isUnresolvedOnly }) {
  const certificateViews = useCertificateViews();
  const { settings } = useSettings();

  return useMemo(() => {
    const certificates = certificateViews.filter(
      ({ id }) => certificateId === null || id === certificateId,
    );
    const items = buildAlertItems({ events, certificates, settings });
    return omitRedundantHints(
      isUnresolvedOnly ? items.filter(isUnresolved) : items,
    );
  }, [events, certificateViews, settings, certificateId, isUnresolvedOnly]);
}
