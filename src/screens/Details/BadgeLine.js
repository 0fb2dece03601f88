import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.js';
import { Badge } from '../../components/ui/Badge.js';

/** A selectable name or address, with an optional badge: { label, tone }. */
export function BadgeLine({ text, tone, badge }) {
  return (
    <View style={styles.line}>
      <AppText variant="monospace" tone={tone} selectable style={styles.text}>
        {text}
      </AppText>
      {badge && <Badge {...badge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    minHeight: 22,
  },
  text: { maxWidth: '100%' },
});
