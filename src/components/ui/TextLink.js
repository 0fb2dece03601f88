import { Pressable, StyleSheet } from 'react-native';

import {
  DISABLED_OPACITY,
  TOUCH_TARGET_SIZE,
  TYPOGRAPHY,
} from '../../theme.js';
import { AppText } from './AppText.js';

/** A text action that lays out as one line of text and has a full touch target. */
export function TextLink({
  label,
  accessibilityLabel = label,
  variant = 'label',
  tone = 'link',
  disabled = false,
  onPress,
}) {
  const paddingVertical =
    (TOUCH_TARGET_SIZE - TYPOGRAPHY[variant].lineHeight) / 2;
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      style={({ pressed }) => [
        styles.link,
        { paddingVertical, marginVertical: -paddingVertical },
        (pressed || disabled) && styles.dimmed,
      ]}
      onPress={onPress}
    >
      <AppText variant={variant} tone={tone}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: 8, marginHorizontal: -8 },
  dimmed: { opacity: DISABLED_OPACITY },
});
