import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useHeaderHeight } from '@react-navigation/elements';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../../hooks/ui/useRefreshControl.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { SCREEN_PADDING, SPACING } from '../../theme.js';

/** While the screen is focused, the snackbar is this far above the safe area. */
function useSnackbarOffset(offset) {
  const { setBottomOffset } = useSnackbar();
  useFocusEffect(
    useCallback(() => setBottomOffset(offset), [offset, setBottomOffset]),
  );
}

/**
 * The frame of every screen: safe areas, keyboard avoidance, scrolling, a fixed
 * header (TabHeader) and a fixed footer (the main Button), which isFooterFloating
 * lays over the content. A screen whose child is a ScreenList sets
 * isScrollable={false}. onRefresh returns a promise.
 */
export function Screen({
  header,
  footer,
  isFooterFloating = false,
  isScrollable = true,
  onRefresh,
  children,
}) {
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isInTab = tabBarHeight !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);
  const safeAreaPadding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isInTab ? 0 : insets.bottom,
  };
  useSnackbarOffset(
    (isInTab ? tabBarHeight - insets.bottom : 0) + (footer ? footerHeight : 0),
  );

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
        {footer ? (
          <View
            style={isFooterFloating ? styles.floatingFooter : styles.footer}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        ) : null}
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
  floatingFooter: {
    position: 'absolute',
    right: SPACING.screen,
    bottom: 0,
    paddingBottom: SPACING.screen,
    pointerEvents: 'box-none',
  },
});
