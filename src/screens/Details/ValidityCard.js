import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { DaysRing } from '../../components/DaysRing.js';
import { Icon } from '../../components/Icon.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import {
  getRemainingRatio,
  RISK_APPEARANCES,
} from '../../domain/certificateText.js';
import {
  formatDate,
  formatDay,
  formatTime,
  formatTimeAgo,
} from '../../domain/format.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { SPACING } from '../../theme.js';

function getExpiryText({ expiresAt }, nowMs, separator) {
  if (expiresAt === null) {
    return 'No certificate seen yet';
  }
  return `${expiresAt < nowMs ? 'Expired' : 'Expires'}${separator}${formatDate(expiresAt)}`;
}

function getNextCheckText({ nextCheckAt }, nowMs) {
  if (nextCheckAt === null) {
    return 'No check scheduled';
  }
  return nextCheckAt <= nowMs
    ? 'Next check is due now'
    : `Next check ${formatDay(nextCheckAt, nowMs)}, ${formatTime(nextCheckAt)}`;
}

function CheckTimes({ certificate, nowMs }) {
  const { lastCheckedAt } = certificate;
  return (
    <View>
      {lastCheckedAt !== null && (
        <AppText variant="caption" tone="muted">
          Checked {formatTimeAgo(lastCheckedAt, nowMs)}
        </AppText>
      )}
      <AppText variant="caption" tone="muted">
        {getNextCheckText(certificate, nowMs)}
      </AppText>
    </View>
  );
}

function ValidityBar({ certificate, nowMs }) {
  return (
    <View style={styles.bar}>
      <ProgressBar
        ratio={1 - getRemainingRatio(certificate, nowMs)}
        tone="muted"
        label="Lifetime used"
      />
      <View style={styles.dates}>
        <AppText variant="caption" tone="muted">
          {formatDate(certificate.notBefore)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {formatDate(certificate.expiresAt)}
        </AppText>
      </View>
    </View>
  );
}

export function ValidityCard({ certificate, nowMs }) {
  const { label, risk, lastCheckedAt, expiresAt } = certificate;
  const isNarrow = useIsNarrow();
  const checkTimes = <CheckTimes certificate={certificate} nowMs={nowMs} />;

  return (
    <Card>
      {label ? (
        <AppText variant="label">
          <Icon name="tag-outline" size={14} /> {label}
        </AppText>
      ) : null}
      <View style={styles.summary}>
        <DaysRing certificate={certificate} nowMs={nowMs} isLarge />
        <View style={styles.facts}>
          <View style={styles.badges}>
            <StatusBadge certificate={certificate} />
            {lastCheckedAt !== null && <Badge {...RISK_APPEARANCES[risk]} />}
            {certificate.autoRenewEnabled && <Badge label="Auto-renews" />}
          </View>
          <AppText variant="row">
            {getExpiryText(certificate, nowMs, isNarrow ? '\n' : ' ')}
          </AppText>
          {!isNarrow && checkTimes}
        </View>
      </View>
      {expiresAt !== null && (
        <ValidityBar certificate={certificate} nowMs={nowMs} />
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
