import { StyleSheet } from 'react-native';
import { Button as PaperButton, useTheme } from 'react-native-paper';

import {
  BUTTON_HEIGHT,
  RADIUS,
  TOUCH_TARGET_SIZE,
  TYPOGRAPHY,
} from '../../theme.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { useMaxFontScale } from '../../hooks/ui/useMaxFontScale.js';

// Paper keeps a label on one line, so its growth is capped.
const MAX_FONT_SCALE = 1.6;
// In points: an average character, and the margins around a label.
const CHARACTER_WIDTH = 8;
const RESERVED_WIDTH = 80;

function getVariantColors({ colors, tones }, variant) {
  return {
    primary: { color: colors.onPrimary, fill: colors.primary },
    secondary: tones.link,
    danger: { color: colors.onPrimary, fill: colors.destructive },
    text: { color: tones.link.color },
    dangerText: { color: tones.danger.color },
  }[variant];
}

const renderSpinner = ({ color }) => <Spinner color={color} />;

/** variant is primary, secondary, danger, text or dangerText. */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  onPress,
}) {
  const { color, fill } = getVariantColors(useTheme(), variant);
  const fittingFontScale = useMaxFontScale(
    label.length * CHARACTER_WIDTH,
    RESERVED_WIDTH,
  );
  const renderIcon = props => <Icon name={icon} color={props.color} />;

  function handlePress() {
    if (!isLoading) {
      onPress();
    }
  }

  return (
    <PaperButton
      mode={fill ? 'contained' : 'text'}
      buttonColor={fill}
      textColor={color}
      icon={isLoading ? renderSpinner : icon && renderIcon}
      compact={isCompact}
      disabled={disabled}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={Math.min(fittingFontScale, MAX_FONT_SCALE)}
      style={[styles.button, style]}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      labelStyle={[isCompact ? TYPOGRAPHY.label : TYPOGRAPHY.row, styles.label]}
      onPress={handlePress}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.button },
  content: { minHeight: BUTTON_HEIGHT },
  compactContent: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 4 },
  label: { letterSpacing: 0 },
});
