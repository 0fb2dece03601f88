import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme.js';
import { AppText } from './AppText.js';
import { FieldMessage } from './FieldMessage.js';
import { WrappableText } from './WrappableText.js';

/** An outlined input with optional controls inside. Remaining props go to TextInput. */
export function InputBox({
  leading,
  trailing,
  hasError = false,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors, tones, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const accentColor = hasError ? tones.danger.color : tones.link.color;
  const boxColors = {
    backgroundColor: colors.background,
    borderColor: hasError || isFocused ? accentColor : colors.outline,
  };

  return (
    <View style={[styles.box, boxColors, style]}>
      {leading}
      <TextInput
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={tones.muted.color}
        cursorColor={tones.link.color}
        style={[styles.input, { color: tones.text.color }, inputStyle]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

export function FieldLabel({ label, isOptional = false }) {
  return (
    <AppText variant="label">
      {label}
      {isOptional && <AppText tone="muted"> optional</AppText>}
    </AppText>
  );
}

/** A labelled input with its error, or else its hint, below it. */
export function TextField({ label, isOptional, hint, error, ...inputProps }) {
  return (
    <View style={styles.field}>
      <FieldLabel label={label} isOptional={isOptional} />
      <InputBox
        accessibilityLabel={label}
        hasError={Boolean(error)}
        {...inputProps}
      />
      {error ? <FieldMessage>{error}</FieldMessage> : null}
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          <WrappableText>{hint}</WrappableText>
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
