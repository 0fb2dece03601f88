import { StyleSheet } from 'react-native';

import {
  getRemainingRatio,
  RISK_APPEARANCES,
  STATUS_APPEARANCES,
} from '../../domain/certificates/certificateText.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { Ring } from '../ui/Ring.js';

export const SMALL_RING = { size: 46, strokeWidth: 4, iconSize: 20 };
export const LARGE_RING = { size: 88, strokeWidth: 7, iconSize: 34 };

/** The days left, in a ring that shows the remaining lifetime in the risk's color. */
export function DaysRing({ certificateView, nowMs, isLarge = false }) {
  const { daysLeft, paused, risk, status } = certificateView;
  const { iconSize, ...dimensions } = isLarge ? LARGE_RING : SMALL_RING;
  const tone = paused ? 'neutral' : RISK_APPEARANCES[risk].tone;
  const unit = daysLeft === 1 ? 'day' : 'days';

  return (
    <Ring
      ratio={getRemainingRatio(certificateView, nowMs)}
      tone={tone}
      {...dimensions}
    >
      {daysLeft === null || daysLeft < 0 ? (
        <Icon
          name={STATUS_APPEARANCES[status].icon}
          size={iconSize}
          tone={paused ? 'neutral' : STATUS_APPEARANCES[status].tone}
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
