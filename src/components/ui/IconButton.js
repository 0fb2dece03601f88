import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton, useTheme } from 'react-native-paper';

import { DISABLED_OPACITY, TOUCH_TARGET_SIZE } from '../../theme.js';
import { Spinner } from './Spinner.js';

const renderSpinner = () => <Spinner />;

/** label is read by screen readers. */
export function IconButton({
  icon,
  label,
  tone = 'link',
  size = 24,
  isLoading = false,
  disabled = false,
  style,
  onPress,
}) {
  const { color } = useTheme().tones[tone];
  return (
    <PaperIconButton
      icon={isLoading ? renderSpinner : icon}
      iconColor={color}
      size={size}
      disabled={disabled || isLoading}
      accessibilityLabel={label}
      style={[styles.button, disabled && styles.disabled, style]}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    margin: 0,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
