import { useState } from 'react';
import {
  Animated,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../theme.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { Overlay } from './Overlay.js';
import { WrappableText } from './WrappableText.js';

const DISMISS_DISTANCE = 64;

/** Returns the gesture that drags a sheet down, and its Animated offset. */
function useDismissGesture(onDismiss) {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) =>
      dragOffset.setValue(Math.max(0, translationY)),
    )
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) {
        onDismiss();
      } else {
        Animated.spring(dragOffset, {
          toValue: 0,
          overshootClamping: true,
          useNativeDriver: true,
        }).start();
      }
    });
  return { gesture, dragOffset };
}

function SheetHeader({ title, onDismiss }) {
  return (
    <View style={styles.header}>
      <AppText
        variant="header"
        accessibilityRole="header"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        <WrappableText>{title}</WrappableText>
      </AppText>
      <IconButton
        icon="close"
        label="Close sheet"
        tone="muted"
        onPress={onDismiss}
      />
    </View>
  );
}

function Sheet({
  progress,
  title,
  header,
  footer,
  isPadded = false,
  isScrollable = true,
  onDismiss,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { gesture, dragOffset } = useDismissGesture(onDismiss);
  const slideOffset = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });
  const contentStyle = isPadded ? styles.paddedContent : styles.content;

  return (
    <Animated.View
      style={[
        styles.sheet,
        !isScrollable && styles.fill,
        {
          backgroundColor: colors.surface,
          paddingBottom: insets.bottom,
          transform: [{ translateY: Animated.add(slideOffset, dragOffset) }],
        },
      ]}
    >
      <GestureDetector gesture={gesture}>
        <View>
          <View
            style={[styles.dragHandle, { backgroundColor: colors.outline }]}
          />
          {header ?? <SheetHeader title={title} onDismiss={onDismiss} />}
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={contentStyle}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

/**
 * A sheet of ListRows, or with isPadded a small form. A child that scrolls by
 * itself needs isScrollable={false}, which gives the sheet its full height.
 * header replaces the row with the title and the close button. footer stays
 * below the scrolling children.
 * Children render outside the current screen, so they cannot call useRoute.
 */
export function BottomSheet({ isVisible, ...sheetProps }) {
  const { title, onDismiss } = sheetProps;
  return (
    <Overlay isVisible={isVisible} title={title} onDismiss={onDismiss}>
      {progress => <Sheet progress={progress} {...sheetProps} />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '92%',
    marginTop: 'auto',
    borderTopLeftRadius: RADIUS.overlay,
    borderTopRightRadius: RADIUS.overlay,
  },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: RADIUS.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 2,
    paddingLeft: SPACING.screen,
    paddingRight: 6,
  },
  title: { flex: 1, paddingVertical: 8 },
  fill: { flex: 1 },
  content: { paddingHorizontal: 2, paddingBottom: SPACING.gap },
  footer: { padding: SPACING.screen, paddingTop: 8 },
  paddedContent: { padding: SPACING.screen, paddingTop: 4, gap: SPACING.gap },
});
