import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from './Icon.js';

/** A ring filled clockwise from the top by ratio (0 to 1), around its children. */
export function Ring({ ratio, tone, size, strokeWidth, children }) {
  const { colors, tones } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth,
  };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.outlineVariant} />
          {ratio > 0 && (
            <Circle
              {...circle}
              stroke={tones[tone].color}
              strokeDasharray={[ratio * circumference, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function IconRing({ icon, tone, ratio, size = 76 }) {
  return (
    <Ring ratio={ratio} tone={tone} size={size} strokeWidth={size / 13}>
      <Icon name={icon} size={size * 0.42} tone={tone} />
    </Ring>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
