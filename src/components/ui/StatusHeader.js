import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { SPACING } from '../../theme.js';
import { AppText } from './AppText.js';
import { IconRing } from './Ring.js';

/** The ring, title and message at the top of a screen that reports one state. */
export function StatusHeader({ icon, tone, ratio, title, message }) {
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      <IconRing icon={icon} tone={tone} ratio={ratio} />
      <AppText
        variant="heading"
        accessibilityRole="header"
        style={[styles.text, styles.title]}
      >
        {title}
      </AppText>
      {message && (
        <AppText tone="muted" style={styles.text}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 4, paddingVertical: 6 },
  text: { textAlign: 'center', paddingHorizontal: SPACING.screen },
  title: { marginTop: 6 },
});
