import { describeProblems, formatCount } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';

import {
  DaysRing,
  LARGE_RING,
} from '../../components/certificates/DaysRing.js';
import { StatusBadge } from '../../components/certificates/StatusBadge.js';
import { AppText } from '../../components/ui/AppText.js';
import { Badge } from '../../components/ui/Badge.js';
import { Card } from '../../components/ui/Card.js';
import { Icon } from '../../components/ui/Icon.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { IconRing } from '../../components/ui/Ring.js';
import {
  getProblemIcon,
  getRemainingRatio,
  isFaultStatus,
  RISK_APPEARANCES,
} from '../../domain/certificates/certificateText.js';
import {
  formatDate,
  formatDay,
  formatTime,
  formatTimeAgo,
} from '../../domain/format.js';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow.js';
import { SPACING } from '../../theme.js';

/** The ring of a fault shows its icon, so the text gives the days left. */
function getExpiryText({ expiresAt, daysLeft, status }, nowMs, isNarrow) {
  if (expiresAt === null) {
    return 'No certificate seen yet';
  }
  const date = formatDate(expiresAt);
  if (isFaultStatus(status) && daysLeft >= 0) {
    return `${formatCount(daysLeft, 'day')} left${isNarrow ? '\n' : ' · '}${date}`;
  }
  return `${expiresAt < nowMs ? 'Expired' : 'Expires'}${isNarrow ? '\n' : ' '}${date}`;
}

function getNextCheckText({ nextCheckAt }, nowMs) {
  if (nextCheckAt === null) {
    return 'No check scheduled';
  }
  return nextCheckAt <= nowMs
    ? 'Next check is due now'
    : `Next check ${formatDay(nextCheckAt, nowMs)}, ${formatTime(nextCheckAt)}`;
}

function StatusRing({ certificateView, nowMs }) {
  if (!isFaultStatus(certificateView.status)) {
    return <DaysRing certificateView={certificateView} nowMs={nowMs} isLarge />;
  }
  const [{ code }] = describeProblems(certificateView);
  return (
    <IconRing
      icon={getProblemIcon(code)}
      tone={certificateView.paused ? 'neutral' : 'danger'}
      ratio={1}
      size={LARGE_RING.size}
    />
  );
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
  const { label, risk, lastCheckedAt, expiresAt } = certificateView;
  const isNarrow = useIsNarrow();
  const checkTimes = (
    <CheckTimes certificateView={certificateView} nowMs={nowMs} />
  );

  return (
    <Card>
      {label ? (
        <AppText variant="label">
          <Icon name="tag-outline" size={14} /> {label}
        </AppText>
      ) : null}
      <View style={styles.summary}>
        <StatusRing certificateView={certificateView} nowMs={nowMs} />
        <View style={styles.facts}>
          <View style={styles.badges}>
            <StatusBadge certificateView={certificateView} />
            {lastCheckedAt !== null && <Badge {...RISK_APPEARANCES[risk]} />}
            {certificateView.autoRenewEnabled && <Badge label="Auto-renews" />}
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
