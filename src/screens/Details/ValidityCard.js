import { formatCount } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';

import { DaysRing } from '../../components/certificates/DaysRing.js';
import { StatusBadge } from '../../components/certificates/StatusBadge.js';
import { AppText } from '../../components/ui/AppText.js';
import { Badge } from '../../components/ui/Badge.js';
import { Card } from '../../components/ui/Card.js';
import { Icon } from '../../components/ui/Icon.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import {
  formatCertificateExpiry,
  getRemainingRatio,
  isFaultStatus,
  RISK_APPEARANCES,
} from '../../domain/certificates/certificateText.js';
import { isLastKnown } from '../../domain/certificates/detailsView.js';
import { formatTags } from '../../domain/certificates/tags.js';
import {
  formatDate,
  formatDayAndTime,
  formatTimeAgo,
  joinParts,
} from '../../domain/format.js';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow.js';
import { SPACING } from '../../theme.js';
import { EndpointText } from '../../components/certificates/EndpointText.js';
import { useLineLength } from '../../hooks/ui/useLineLength.js';

// If the header hides more characters of the host, the card shows all of it.
const MAX_HIDDEN_HOST_LENGTH = 8;

/** The ring of a fault shows its icon, so the text gives the days left. */
function getExpiryText(certificateView, nowMs, isNarrow) {
  const { expiresAt, daysLeft, status } = certificateView;
  if (expiresAt === null) {
    return 'No certificate seen yet';
  }
  const date = formatDate(expiresAt);
  if (isLastKnown(certificateView)) {
    return `Last known expiry\n${date}`;
  }
  if (daysLeft < 0) {
    return `${formatCertificateExpiry(certificateView, nowMs)}\n${date}`;
  }
  if (isFaultStatus(status)) {
    return `${formatCount(daysLeft, 'day')} left${isNarrow ? '\n' : ' · '}${date}`;
  }
  return `Expires${isNarrow ? '\n' : ' '}${date}`;
}

function getNextCheckText({ nextCheckAt }, nowMs) {
  if (nextCheckAt === null) {
    return 'No check scheduled';
  }
  return nextCheckAt <= nowMs
    ? 'Next check is due now'
    : `Next check ${formatDayAndTime(nextCheckAt, nowMs)}`;
}

function CheckTimes({ certificateView, nowMs }) {
  const { lastCheckedAt } = certificateView;
  return (
    <View>
      {lastCheckedAt !== null && (
        <AppText variant="caption" tone="muted">
          Checked {formatTimeAgo(lastCheckedAt, nowMs)}
        </AppText>
      )}
      <AppText variant="caption" tone="muted">
        {getNextCheckText(certificateView, nowMs)}
      </AppText>
    </View>
  );
}

function ValidityBar({ certificateView, nowMs }) {
  return (
    <View style={styles.bar}>
      <ProgressBar
        ratio={1 - getRemainingRatio(certificateView, nowMs)}
        tone="muted"
        label="Lifetime used"
      />
      <View style={styles.dates}>
        <AppText variant="caption" tone="muted">
          {formatDate(certificateView.notBefore)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {formatDate(certificateView.expiresAt)}
        </AppText>
      </View>
    </View>
  );
}

export function ValidityCard({ certificateView, nowMs }) {
  const { host, port, label, risk, lastCheckedAt, expiresAt } = certificateView;
  const labelText = joinParts([label, formatTags(certificateView)]);
  const isNarrow = useIsNarrow();
  const isHostLong = host.length > useLineLength() + MAX_HIDDEN_HOST_LENGTH;
  const checkTimes = (
    <CheckTimes certificateView={certificateView} nowMs={nowMs} />
  );

  return (
    <Card>
      {isHostLong && (
        <AppText variant="row">
          <EndpointText endpoint={{ host, port }} />
        </AppText>
      )}
      {labelText ? (
        <AppText variant="label">
          <Icon name="tag-outline" size={14} /> {labelText}
        </AppText>
      ) : null}
      <View style={styles.summary}>
        <DaysRing certificateView={certificateView} nowMs={nowMs} isLarge />
        <View style={styles.facts}>
          <View style={styles.badges}>
            <StatusBadge certificateView={certificateView} />
            {lastCheckedAt !== null && <Badge {...RISK_APPEARANCES[risk]} />}
          </View>
          <AppText variant="row">
            {getExpiryText(certificateView, nowMs, isNarrow)}
          </AppText>
          {!isNarrow && checkTimes}
        </View>
      </View>
      {expiresAt !== null && (
        <ValidityBar certificateView={certificateView} nowMs={nowMs} />
      )}
      {isNarrow && checkTimes}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  facts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 4 },
  bar: { gap: 8, marginTop: 6 },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
