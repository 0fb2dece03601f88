import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns a pull-to-refresh element that spins until onRefresh settles. */
export function useRefreshControl(onRefresh) {
  const { colors, tones } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[tones.link.color]}
      tintColor={tones.muted.color}
      progressBackgroundColor={colors.surface}
      onRefresh={handleRefresh}
    />
  );
}
