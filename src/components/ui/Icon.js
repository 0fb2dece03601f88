import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from 'react-native-paper';

/** A decorative Material Design icon; the control around it has the label. */
export function Icon({ name, size = 20, tone = 'muted', color }) {
  const { tones } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={color ?? tones[tone].color}
      aria-hidden
    />
  );
}
