import { isValidElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useIsNarrow } from '../../hooks/ui/useIsNarrow.js';
import { DISABLED_OPACITY, SPACING } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { WrappableText } from './WrappableText.js';

/**
 * A row of a ListCard or CardSegment.
 * - icon gives a plain menu row; leading (an IconTile or Ring) a row with a bold title.
 * - title is cut after two lines, unless it is an element such as EndpointText.
 * - badge stands beside the subtitle of such a title, and moves under the
 *   text on a narrow screen. trailing stays at the end.
 * - action is a control of its own, outside the row's touch target.
 * Remaining props (accessibility, onLongPress) go to the touch target.
 */
export function ListRow({
  icon,
  leading,
  title,
  titleTone = 'text',
  subtitle,
  badge,
  trailing,
  action,
  hasChevron = false,
  isLoading = false,
  disabled = false,
  onPress,
  children,
  ...touchableProps
}) {
  const isNarrow = useIsNarrow();
  // A larger font needs more lines for the same text.
  const { fontScale } = useWindowDimensions();
  const isTitleElement = isValidElement(title);
  const isBadgeBelowTitle = isTitleElement && Boolean(subtitle);
  const sideBadge = isNarrow ? null : badge;
  const content = (
    <View style={[styles.content, disabled && styles.disabled]}>
      {icon && (
        <Icon name={icon} tone={titleTone === 'text' ? 'muted' : titleTone} />
      )}
      {leading}
      <View style={styles.body}>
        <AppText
          variant={icon ? 'rowRegular' : 'row'}
          tone={titleTone}
          numberOfLines={isTitleElement ? undefined : Math.ceil(2 * fontScale)}
        >
          <WrappableText>{title}</WrappableText>
        </AppText>
        <View style={styles.details}>
          <View style={styles.body}>
            {subtitle ? (
              <AppText
                variant="caption"
                tone="muted"
                numberOfLines={Math.ceil(3 * fontScale)}
              >
                <WrappableText>{subtitle}</WrappableText>
              </AppText>
            ) : null}
            {children}
          </View>
          {isBadgeBelowTitle && sideBadge}
        </View>
        {badge && isNarrow && <View style={styles.badgeLine}>{badge}</View>}
      </View>
      {!isBadgeBelowTitle && sideBadge}
      {trailing}
      {isLoading && <Spinner />}
      {hasChevron && !isLoading && <Icon name="chevron-right" />}
    </View>
  );

  return (
    <View style={!isNarrow && styles.row}>
      <View style={!isNarrow && styles.main}>
        {onPress ? (
          <TouchableRipple
            accessibilityRole="button"
            disabled={disabled || isLoading}
            onPress={onPress}
            {...touchableProps}
          >
            {content}
          </TouchableRipple>
        ) : (
          content
        )}
      </View>
      {action && (
        <View style={isNarrow ? styles.actionBelow : styles.actionBeside}>
          {action}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 48,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  body: { flex: 1, gap: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  badgeLine: { flexDirection: 'row', marginTop: 4 },
  actionBeside: { paddingRight: SPACING.card },
  actionBelow: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.gap },
  disabled: { opacity: DISABLED_OPACITY },
});
