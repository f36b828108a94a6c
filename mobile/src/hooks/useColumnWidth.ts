import { useWindowDimensions } from 'react-native';

import { useIsLandscapePhone } from './useIsLandscapePhone';

/** Returns the window's width, or half of it for the two columns of a phone in landscape. */
export function useColumnWidth(): number {
  const { width } = useWindowDimensions();
  return useIsLandscapePhone() ? width / 2 : width;
}
