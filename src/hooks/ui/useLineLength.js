import { useWindowDimensions } from 'react-native';

// In points: what a row needs beside its title, and an average bold character.
const RESERVED_WIDTH = 150;
const CHARACTER_WIDTH = 8.5;

/** Returns a low estimate of the characters that fit on one line of a row's title. */
export function useLineLength() {
  const { width, fontScale } = useWindowDimensions();
  return Math.floor((width - RESERVED_WIDTH) / (CHARACTER_WIDTH * fontScale));
}
