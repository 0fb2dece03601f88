import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';

import { useRefreshControl } from '../../hooks/ui/useRefreshControl.js';
import { SCREEN_PADDING } from '../../theme.js';

// By default FlashList follows the first visible row, which hides new rows above it.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list that fills a Screen. Remaining props go to FlashList. */
export function ScreenList({ contentContainerStyle, onRefresh, ...listProps }) {
  const listRef = useRef(null);
  const refreshControl = useRefreshControl(onRefresh);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={[SCREEN_PADDING, contentContainerStyle]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={onRefresh && refreshControl}
      {...listProps}
    />
  );
}
