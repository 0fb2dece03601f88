import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme.js';
import { AppText } from './AppText.js';

export const MAX_LABEL_FONT_SCALE = 1.6;

/** A large number above its label. With onPress it is a button, disabled at 0. */
export function CountLabel({ count, label, tone, style, onPress }) {
  const Container = onPress ? TouchableRipple : View;
  const buttonProps = onPress && {
    accessibilityRole: 'button',
    borderless: true,
    disabled: count === 0,
    onPress,
  };
  return (
    <Container
      accessible
      accessibilityLabel={`${count} ${label}`}
      style={[styles.container, style]}
      {...buttonProps}
    >
      <View style={styles.content}>
        <AppText variant="heading" tone={count > 0 ? tone : 'muted'}>
          {count}
        </AppText>
        <AppText
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexBasis: 0, borderRadius: RADIUS.input },
  content: {
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 4,
  },
  label: { textAlign: 'center' },
});
