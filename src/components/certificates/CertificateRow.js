import { formatCount, formatEndpoint } from '@certleaf/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { STATUS_APPEARANCES } from '../../domain/certificates/certificateText.js';
import { getRowCaption } from '../../domain/certificates/rowCaption.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSettings } from '../../hooks/data/useSettings.js';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { ListRow } from '../ui/ListRow.js';
import { DaysRing, isDayCountShown } from './DaysRing.js';
import { EndpointText } from './EndpointText.js';
import { StatusBadge } from './StatusBadge.js';

// Above this fontScale, the caption has no room beside the badge.
const MAX_INLINE_FONT_SCALE = 1.3;

function getAccessibilityLabel(certificateView, captionText) {
  const { daysLeft, status } = certificateView;
  return [
    formatEndpoint(certificateView),
    STATUS_APPEARANCES[status].label,
    isDayCountShown(certificateView) && `${formatCount(daysLeft, 'day')} left`,
    captionText,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Remaining props go to ListRow. */
export function CertificateRow({
  certificateView,
  isIssuerHidden = false,
  ...rowProps
}) {
  const nowMs = useNowMs();
  const { settings } = useSettings();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const isInline = fontScale <= MAX_INLINE_FONT_SCALE;
  const { text, icon, iconTone } = getRowCaption(certificateView, {
    settings,
    nowMs,
    isIssuerHidden,
  });

  return (
    <ListRow
      leading={<DaysRing certificateView={certificateView} nowMs={nowMs} />}
      title={<EndpointText endpoint={certificateView} />}
      accessibilityLabel={getAccessibilityLabel(certificateView, text)}
      {...rowProps}
    >
      <View style={[styles.status, isInline && styles.inlineStatus]}>
        <StatusBadge certificateView={certificateView} isCompact />
        <AppText
          variant="caption"
          tone="muted"
          numberOfLines={isNarrow ? Math.ceil(2 * fontScale) : 1}
          style={styles.caption}
        >
          {icon && (
            <>
              <Icon name={icon} size={14} tone={iconTone} />{' '}
            </>
          )}
          {text}
        </AppText>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-start', columnGap: 6, marginTop: 2 },
  inlineStatus: { flexDirection: 'row' },
  caption: { flexShrink: 1 },
});
