import { useIsLandscapePhone } from './useIsLandscapePhone';
import { useRootSize } from './useRootSize';

/** Returns the app's width, or half of it for the two columns of a phone in landscape. */
export function useColumnWidth(): number {
  const { width } = useRootSize();
  return useIsLandscapePhone() ? width / 2 : width;
}
