import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../theme.js';
import { Icon } from './Icon.js';

export const ICON_TILE_SIZE = 38;

export function IconTile({ name, tone = 'neutral' }) {
  const { fill } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: RADIUS.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
