import { Pressable, StyleSheet } from 'react-native';

import { DISABLED_OPACITY, TOUCH_TARGET_SIZE, TYPOGRAPHY } from '../theme.js';
import { AppText } from './AppText.js';

const VERTICAL_PADDING = (TOUCH_TARGET_SIZE - TYPOGRAPHY.label.lineHeight) / 2;

/** A text action that lays out as one line of text and has a full touch target. */
export function TextLink({
  label,
  accessibilityLabel = label,
  tone = 'link',
  disabled = false,
  style,
  onPress,
}) {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      style={({ pressed }) => [
        styles.link,
        (pressed || disabled) && styles.dimmed,
        style,
      ]}
      onPress={onPress}
    >
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    paddingVertical: VERTICAL_PADDING,
    marginVertical: -VERTICAL_PADDING,
    paddingHorizontal: 8,
    marginHorizontal: -8,
  },
  dimmed: { opacity: DISABLED_OPACITY },
});
