import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** With isCompact, it is as high as a line of a caption. */
export function Badge({ label, tone = 'neutral', icon, isCompact = false }) {
  const { fill } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.badge,
        isCompact && styles.compactBadge,
        { backgroundColor: fill },
      ]}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText
        variant="badge"
        tone={tone}
        maxFontSizeMultiplier={1.6}
        style={isCompact && styles.compactLabel}
      >
        {label}
      </AppText>
    </View>
  );
}

export function ProBadge({ isLocked = false }) {
  return <Badge label="PRO" tone="pro" icon={isLocked ? 'lock' : null} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  compactBadge: { paddingHorizontal: 8, paddingVertical: 1 },
  compactLabel: { fontSize: 11 },
});
