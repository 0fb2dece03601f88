import { formatCount, formatEndpoint } from '@certleaf/domain';

import {
  getCertificateSummary,
  STATUS_APPEARANCES,
} from '../domain/certificateText.js';
import { joinParts } from '../domain/format.js';
import { useNowMs } from '../hooks/useNowMs.js';
import { AppText } from './AppText.js';
import { DaysRing } from './DaysRing.js';
import { EndpointText } from './EndpointText.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { StatusBadge } from './StatusBadge.js';

function getAccessibilityLabel(certificate, caption) {
  const { daysLeft, status } = certificate;
  const hasDaysLeft = daysLeft !== null && daysLeft >= 0;
  return [
    formatEndpoint(certificate),
    STATUS_APPEARANCES[status].label,
    hasDaysLeft && `${formatCount(daysLeft, 'day')} left`,
    caption,
  ]
    .filter(Boolean)
    .join(', ');
}

/** certificate comes from useCertificates. Remaining props go to ListRow. */
export function CertificateRow({
  certificate,
  isIssuerHidden = false,
  ...rowProps
}) {
  const nowMs = useNowMs();
  const { host, port, paused, issuer, label } = certificate;
  const caption = joinParts([
    paused ? 'Paused' : getCertificateSummary(certificate, nowMs),
    !isIssuerHidden && issuer,
    label,
  ]);

  return (
    <ListRow
      leading={<DaysRing certificate={certificate} nowMs={nowMs} />}
      title={<EndpointText host={host} port={port} />}
      badge={<StatusBadge certificate={certificate} />}
      accessibilityLabel={getAccessibilityLabel(certificate, caption)}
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
