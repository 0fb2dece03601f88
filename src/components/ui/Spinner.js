import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';

export function Spinner({ size = 'small', color, label = 'Working' }) {
  const { tones } = useTheme();
  return (
    <ActivityIndicator
      size={size}
      color={color ?? tones.link.color}
      accessibilityLabel={label}
    />
  );
}
