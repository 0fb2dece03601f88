import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme.js';
import { AppText } from './AppText.js';

/** A large number above its label; a button when it has onPress. */
export function CountLabel({ count, label, tone, style, onPress }) {
  const Container = onPress ? TouchableRipple : View;
  const buttonProps = onPress && {
    accessibilityRole: 'button',
    borderless: true,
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
        <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.6}>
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
});
