import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/ui/useAndroidBack.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';

const OPEN_ANIMATION = {
  toValue: 1,
  duration: 260,
  easing: Easing.out(Easing.cubic),
};
const CLOSE_ANIMATION = {
  toValue: 0,
  duration: 200,
  easing: Easing.in(Easing.cubic),
};

const SetOpenCountContext = createContext(null);

/** Draws Overlays over children, which an open one hides from screen readers. */
export function OverlayHost({ children }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <Portal.Host>
        <View
          aria-hidden={openCount > 0}
          collapsable={false}
          style={styles.fill}
        >
          {children}
        </View>
      </Portal.Host>
    </SetOpenCountContext>
  );
}

function OverlayLayer({ isOpen, title, onDismiss, onAnimationEnd, children }) {
  const { backdrop } = useTheme().colors;
  const insets = useSafeAreaInsets();
  const [progress] = useState(() => new Animated.Value(0));
  useAndroidBack(isOpen, onDismiss);
  useAnnouncement(title);

  useEffect(() => {
    const animation = Animated.timing(progress, {
      ...(isOpen ? OPEN_ANIMATION : CLOSE_ANIMATION),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => finished && onAnimationEnd(isOpen));
    return () => animation.stop();
  }, [isOpen, onAnimationEnd, progress]);

  return (
    <View
      aria-hidden={!isOpen}
      collapsable={false}
      style={[styles.fill, !isOpen && styles.closing]}
      onAccessibilityEscape={onDismiss}
    >
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: backdrop, opacity: progress },
        ]}
      >
        <Pressable focusable={false} style={styles.fill} onPress={onDismiss} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which a sheet already pads.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.content, { paddingTop: insets.top }]}
      >
        {children(progress)}
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * Renders children(progress) over a backdrop while its screen is focused.
 * progress is an Animated.Value that goes from 0 to 1 as the overlay opens.
 *
 * Paper's Modal does not fit: on iOS it clips content that has a percentage
 * maxHeight, and screen readers reach the screen behind it.
 */
export function Overlay({ isVisible, ...layerProps }) {
  const isOpen = useIsFocused() && isVisible;
  const setOpenCount = useContext(SetOpenCountContext);
  // Stays true until the closing animation ends.
  const [isMounted, setIsMounted] = useState(false);

  useLayoutEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      setIsMounted(true);
      setOpenCount(count => count + 1);
      return () => {
        Keyboard.dismiss();
        setOpenCount(count => count - 1);
      };
    }
  }, [isOpen, setOpenCount]);

  return isMounted ? (
    <Portal>
      <OverlayLayer
        isOpen={isOpen}
        onAnimationEnd={setIsMounted}
        {...layerProps}
      />
    </Portal>
  ) : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  content: { flex: 1, pointerEvents: 'box-none' },
});
