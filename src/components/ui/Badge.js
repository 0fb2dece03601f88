import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

export function Badge({ label, tone = 'neutral', icon }) {
  const { fill } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText variant="badge" tone={tone} maxFontSizeMultiplier={1.6}>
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
});
