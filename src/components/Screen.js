import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../hooks/useRefreshControl.js';
import { SCREEN_PADDING, SPACING } from '../theme.js';

/**
 * The frame of every screen: safe areas, keyboard avoidance, scrolling, a fixed
 * header (TabHeader) and a fixed footer (the main Button). A screen whose child
 * is a ScreenList sets isScrollable={false}. onRefresh returns a promise.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}) {
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext);
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const safeAreaPadding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isInTab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, safeAreaPadding]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isInTab ? 0 : headerHeight}
        style={styles.fill}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...SCREEN_PADDING, flexGrow: 1, gap: SPACING.gap },
  footer: {
    gap: 8,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
});
