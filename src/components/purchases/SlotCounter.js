import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet } from 'react-native';

import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { DISABLED_OPACITY, TOUCH_TARGET_SIZE } from '../../theme.js';
import { Badge } from '../ui/Badge.js';

/** "2/3 used"; a tap opens the Store. */
export function SlotCounter() {
  const navigation = useNavigation();
  const { slotTotal, usedSlotCount, freeSlotCount } = useEntitlements();
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={`${usedSlotCount} of ${slotTotal} slots used`}
      accessibilityHint="Opens the Store"
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      onPress={() => navigation.navigate('Store')}
    >
      <Badge
        label={`${usedSlotCount}/${slotTotal} used`}
        tone={freeSlotCount === 0 ? 'warning' : 'neutral'}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: DISABLED_OPACITY },
});
