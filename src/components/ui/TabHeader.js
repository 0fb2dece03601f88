import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrow } from '../../hooks/ui/useIsNarrow.js';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme.js';
import { AppText } from './AppText.js';

/** The large title of a tab. Its children are the actions at its end. */
export function TabHeader({ title, subtitleLink, subtitle, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + 8 }]}>
      <View style={styles.titleLine}>
        <AppText
          variant={useIsNarrow() ? 'heading' : 'title'}
          accessibilityRole="header"
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </AppText>
        <View style={styles.actions}>{children}</View>
      </View>
      {subtitle ? (
        <View style={styles.subtitle}>
          {subtitleLink}
          {subtitleLink && (
            <AppText aria-hidden variant="caption" tone="muted">
              ·
            </AppText>
          )}
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.screen, paddingBottom: 4 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET_SIZE,
  },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 4,
    marginTop: -4,
    marginBottom: 4,
  },
});
