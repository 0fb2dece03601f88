import { FlatList } from 'react-native';

// Fills the tallest phone with rows of two lines.
const INITIAL_ROW_COUNT = 16;
// In screen heights. The default of 21 mounts over 200 rows of a long list.
const WINDOW_SIZE = 5;

/** A FlatList with the app's defaults. */
export function VirtualList(listProps) {
  return (
    <FlatList
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      // On Android, a text field in a clipped header would lose its focus.
      removeClippedSubviews={false}
      windowSize={WINDOW_SIZE}
      {...listProps}
    />
  );
}
