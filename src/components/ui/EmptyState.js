import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../../hooks/ui/useIsNarrow.js';
import { SPACING } from '../../theme.js';
import { AppText } from './AppText.js';
import { IconRing } from './Ring.js';
import { WrappableText } from './WrappableText.js';

/** An empty, no-match or error state. Its children are the buttons that lead on. */
export function EmptyState({
  icon,
  tone = 'neutral',
  ringRatio = 0,
  title,
  message,
  children,
}) {
  const ringSize = useIsNarrow() ? 80 : 120;
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <IconRing icon={icon} tone={tone} ratio={ringRatio} size={ringSize} />
      </View>
      <AppText variant="heading" accessibilityRole="header" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="muted" style={styles.text}>
        <WrappableText>{message}</WrappableText>
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.screen,
  },
  illustration: { alignItems: 'center', marginBottom: SPACING.gap },
  text: { textAlign: 'center', paddingHorizontal: SPACING.screen },
  actions: { gap: SPACING.gap, marginTop: SPACING.screen },
});
