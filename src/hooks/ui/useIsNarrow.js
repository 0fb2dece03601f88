import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 350;

/** Returns true when a small screen or a large font leaves no room for a second column. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
