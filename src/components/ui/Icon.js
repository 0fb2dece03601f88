import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from 'react-native-paper';

/**
 * A decorative Material Design icon; the control around it has the label. With
 * isInline, it grows with the font of the text line that it stands beside.
 */
export function Icon({
  name,
  size = 20,
  tone = 'muted',
  color,
  isInline = false,
}) {
  const { tones } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={color ?? tones[tone].color}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={2}
      aria-hidden
    />
  );
}
