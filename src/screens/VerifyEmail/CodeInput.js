import { LIMITS } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/ui/AppText.js';
import { RADIUS } from '../../theme.js';

// Leaves room for the spaces and words around a pasted code.
const MAX_INPUT_LENGTH = 100;

export function CodeInput({ value, hasError, onChangeText }) {
  const { colors, tones, dark } = useTheme();

  function renderCell({ index, symbol, isFocused }) {
    const normalColor = isFocused ? tones.link.color : colors.outline;
    const cellColors = {
      backgroundColor: colors.surface,
      borderColor: hasError ? tones.danger.color : normalColor,
    };
    return (
      <View
        key={index}
        aria-hidden
        style={[styles.cell, isFocused && styles.focusedCell, cellColors]}
      >
        <AppText variant="heading" maxFontSizeMultiplier={1.5}>
          {symbol}
        </AppText>
      </View>
    );
  }

  return (
    <CodeField
      value={value}
      cellCount={LIMITS.verificationCodeLength}
      maxLength={MAX_INPUT_LENGTH}
      accessibilityLabel="Verification code"
      autoFocus
      // Without a caret, Android offers no Paste in an empty field.
      caretHidden={value !== ''}
      keyboardAppearance={dark ? 'dark' : 'light'}
      keyboardType="number-pad"
      textContentType="oneTimeCode"
      rootStyle={styles.field}
      renderCell={renderCell}
      onChangeText={onChangeText}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 8, width: '100%', maxWidth: 400 },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  focusedCell: { borderWidth: 2 },
});
