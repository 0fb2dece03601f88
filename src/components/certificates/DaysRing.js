import { StyleSheet } from 'react-native';

import {
  getProblemIcon,
  getRemainingRatio,
  isFaultStatus,
  RISK_APPEARANCES,
  STATUS_APPEARANCES,
} from '../../domain/certificates/certificateText.js';
import { getFaultCode } from '../../domain/certificates/issues.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { Ring } from '../ui/Ring.js';

export const SMALL_RING = { size: 46, strokeWidth: 4, iconSize: 20 };
const LARGE_RING = { size: 88, strokeWidth: 7, iconSize: 34 };

function hasActiveFault({ paused, status }) {
  return !paused && isFaultStatus(status);
}

/** Returns false when the ring shows an icon in place of the days left. */
export function isDayCountShown(certificateView) {
  const { daysLeft } = certificateView;
  return daysLeft !== null && daysLeft >= 0 && !hasActiveFault(certificateView);
}

function getStatusIcon(certificateView) {
  const faultCode = getFaultCode(certificateView);
  return faultCode === null
    ? STATUS_APPEARANCES[certificateView.status].icon
    : getProblemIcon(faultCode);
}

/**
 * The days left or the fault's icon, in a ring that shows the remaining lifetime
 * in the risk's color. The ring is full while browsers reject the certificate.
 */
export function DaysRing({ certificateView, nowMs, isLarge = false }) {
  const { daysLeft, paused, risk, status } = certificateView;
  const { iconSize, ...dimensions } = isLarge ? LARGE_RING : SMALL_RING;
  const isNeutral = paused || status === 'pending';
  const tone = isNeutral ? 'neutral' : RISK_APPEARANCES[risk].tone;
  const isRejected = hasActiveFault(certificateView) && status !== 'error';
  const unit = daysLeft === 1 ? 'day' : 'days';

  return (
    <Ring
      ratio={isRejected ? 1 : getRemainingRatio(certificateView, nowMs)}
      tone={tone}
      {...dimensions}
    >
      {!isDayCountShown(certificateView) ? (
        <Icon
          name={getStatusIcon(certificateView)}
          size={iconSize}
          tone={tone}
        />
      ) : (
        <>
          <AppText
            allowFontScaling={false}
            adjustsFontSizeToFit
            numberOfLines={1}
            style={isLarge ? styles.largeCount : styles.smallCount}
          >
            {daysLeft}
          </AppText>
          <AppText
            tone="muted"
            allowFontScaling={false}
            style={isLarge ? styles.largeUnit : styles.smallUnit}
          >
            {isLarge ? `${unit} left` : unit}
          </AppText>
        </>
      )}
    </Ring>
  );
}

const styles = StyleSheet.create({
  smallCount: {
    fontSize: 14,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  smallUnit: { fontSize: 9, lineHeight: 11 },
  largeCount: {
    fontSize: 26,
    lineHeight: 30,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  largeUnit: { fontSize: 11, lineHeight: 14 },
});
