import { formatCount, formatEndpoint } from '@certleaf/domain';

import {
  getCertificateSummary,
  STATUS_APPEARANCES,
} from '../../domain/certificates/certificateText.js';
import { joinParts } from '../../domain/format.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { ListRow } from '../ui/ListRow.js';
import { DaysRing } from './DaysRing.js';
import { EndpointText } from './EndpointText.js';
import { StatusBadge } from './StatusBadge.js';

function getAccessibilityLabel(certificateView, caption) {
  const { daysLeft, status } = certificateView;
  const hasDaysLeft = daysLeft !== null && daysLeft >= 0;
  return [
    formatEndpoint(certificateView),
    STATUS_APPEARANCES[status].label,
    hasDaysLeft && `${formatCount(daysLeft, 'day')} left`,
    caption,
  ]
    .filter(Boolean)
    .join(', ');
}

/** certificate comes from useCertificates. Remaining props go to ListRow. */
export function CertificateRow({
  certificateView,
  isIssuerHidden = false,
  ...rowProps
}) {
  const nowMs = useNowMs();
  const { host, port, paused, issuer, label } = certificateView;
  const caption = joinParts([
    paused ? 'Paused' : getCertificateSummary(certificateView, nowMs),
    !isIssuerHidden && issuer,
    label,
  ]);

  return (
    <ListRow
      leading={<DaysRing certificateView={certificateView} nowMs={nowMs} />}
      title={<EndpointText host={host} port={port} />}
      badge={<StatusBadge certificateView={certificateView} />}
      accessibilityLabel={getAccessibilityLabel(certificateView, caption)}
      {...rowProps}
    >
      <AppText variant="caption" tone="muted" numberOfLines={2}>
        {paused && (
          <>
            <Icon name="pause-circle" size={13} />{' '}
          </>
        )}
        {caption}
      </AppText>
    </ListRow>
  );
}
