import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Divides its parent among the tones, in proportion to their counts. */
export function ToneSegments({ countsByTone }) {
  const { tones } = useTheme();
  return Object.entries(countsByTone)
    .filter(([, count]) => count > 0)
    .map(([tone, count]) => (
      <View
        key={tone}
        style={[
          styles.segment,
          { flexGrow: count, backgroundColor: tones[tone].color },
        ]}
      />
    ));
}

const styles = StyleSheet.create({
  segment: { minWidth: 6, minHeight: 4 },
});
