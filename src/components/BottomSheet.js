import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { Overlay } from './Overlay.js';

/**
 * A sheet of ListRows, or with isPadded a small form. A child that scrolls by
 * itself needs isScrollable={false}, which gives the sheet its full height.
 * Children render outside the current screen, so they cannot call useRoute.
 */
export function BottomSheet({
  isVisible,
  title,
  isPadded = false,
  isScrollable = true,
  onDismiss,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const contentStyle = isPadded ? styles.paddedContent : styles.content;

  return (
    <Overlay>
      <Modal
        visible={isVisible}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
        contentContainerStyle={[
          styles.sheet,
          !isScrollable && styles.fullHeightSheet,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
        ]}
        onDismiss={onDismiss}
      >
        <View style={styles.header}>
          <AppText
            variant="header"
            accessibilityRole="header"
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </AppText>
          <IconButton
            icon="close"
            label="Close sheet"
            tone="muted"
            onPress={onDismiss}
          />
        </View>
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={contentStyle}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  fullHeightSheet: { height: '88%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 10,
    paddingLeft: SPACING.screen,
    paddingRight: 6,
  },
  fill: { flex: 1 },
  content: { paddingHorizontal: 2, paddingBottom: SPACING.gap },
  paddedContent: { padding: SPACING.screen, paddingTop: 4, gap: SPACING.gap },
});
