import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True if a word such as "Unrecognized" no longer fits beside an icon on a narrow phone. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
