import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

import { useRefreshControl } from '../../hooks/ui/useRefreshControl.js';
import { SCREEN_PADDING } from '../../theme.js';
import { VirtualList } from './VirtualList.js';

/** A VirtualList that fills a Screen. */
export function ScreenList({ contentContainerStyle, onRefresh, ...listProps }) {
  const listRef = useRef(null);
  const refreshControl = useRefreshControl(onRefresh);
  useScrollToTop(listRef);

  return (
    <VirtualList
      ref={listRef}
      contentContainerStyle={[SCREEN_PADDING, contentContainerStyle]}
      keyboardDismissMode="on-drag"
      refreshControl={onRefresh && refreshControl}
      {...listProps}
    />
  );
}
