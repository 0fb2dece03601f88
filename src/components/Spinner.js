import { ActivityIndicator, useTheme } from 'react-native-paper';

export function Spinner({ size = 18, color, label = 'Working' }) {
  const { tones } = useTheme();
  return (
    <ActivityIndicator
      size={size}
      color={color ?? tones.link.color}
      accessibilityLabel={label}
    />
  );
}
