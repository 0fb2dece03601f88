import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../theme.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Overlay } from './Overlay.js';
import { WrappableText } from './WrappableText.js';

/** Asks before an action, by default a destructive one. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = 'Cancel',
  isLoading = false,
  onConfirm,
  onDismiss,
}) {
  const { colors } = useTheme();

  function handleDismiss() {
    if (!isLoading) {
      onDismiss();
    }
  }

  return (
    <Overlay isVisible={isVisible} title={title} onDismiss={handleDismiss}>
      {opacity => (
        <Animated.View
          style={[styles.dialog, { backgroundColor: colors.surface, opacity }]}
        >
          <ScrollView alwaysBounceVertical={false}>
            <View role="alertdialog" aria-label={title} style={styles.content}>
              <AppText variant="heading" accessibilityRole="header">
                {title}
              </AppText>
              <AppText tone="muted">
                <WrappableText>{message}</WrappableText>
              </AppText>
              <View style={styles.actions}>
                <Button
                  label={cancelLabel}
                  variant="text"
                  disabled={isLoading}
                  onPress={onDismiss}
                />
                <Button
                  label={confirmLabel}
                  variant={confirmVariant}
                  isLoading={isLoading}
                  onPress={onConfirm}
                />
              </View>
            </View>
          </ScrollView>
        </Animated.View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '88%',
    marginVertical: 'auto',
    borderRadius: RADIUS.overlay,
  },
  content: { padding: 20, gap: 8 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    marginTop: 12,
  },
});
