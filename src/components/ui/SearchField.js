import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../theme.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { InputBox } from './TextField.js';

export function SearchField({ placeholder, value, onChangeText }) {
  const { colors } = useTheme();
  return (
    <InputBox
      value={value}
      placeholder={placeholder}
      accessibilityLabel={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      style={[styles.box, { backgroundColor: colors.surface }]}
      inputStyle={styles.input}
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            tone="muted"
            size={18}
            onPress={() => onChangeText('')}
          />
        )
      }
      onChangeText={onChangeText}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.button },
  icon: { paddingLeft: SPACING.gap },
  input: { paddingLeft: 8 },
});
