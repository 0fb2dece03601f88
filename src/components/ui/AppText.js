import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TYPOGRAPHY } from '../../theme.js';

/** variant is a key of TYPOGRAPHY; tone is a key of theme.tones. */
export function AppText({ variant = 'body', tone = 'text', style, ...props }) {
  const { color } = useTheme().tones[tone];
  return <Text style={[TYPOGRAPHY[variant], { color }, style]} {...props} />;
}
