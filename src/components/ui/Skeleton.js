import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../theme.js';
import { ListCard } from './Card.js';

/** The loading state of a ListCard. */
export function Skeleton({ rowCount = 4 }) {
  const fill = { backgroundColor: useTheme().colors.outlineVariant };
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel="Loading"
    >
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.circle, fill]} />
            <View style={styles.body}>
              <View style={[styles.titleLine, fill]} />
              <View style={[styles.subtitleLine, fill]} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.card,
  },
  circle: { width: 40, height: 40, borderRadius: RADIUS.pill },
  body: { flex: 1, gap: 8 },
  titleLine: { width: '70%', height: 12, borderRadius: RADIUS.pill },
  subtitleLine: { width: '45%', height: 10, borderRadius: RADIUS.pill },
});
