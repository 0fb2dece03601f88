import { useWindowDimensions } from 'react-native';

/**
 * Returns the maxFontSizeMultiplier at which a line of textWidth points still
 * fits the screen beside reservedWidth points.
 */
export function useMaxFontScale(textWidth, reservedWidth) {
  return Math.max(1, (useWindowDimensions().width - reservedWidth) / textWidth);
}
