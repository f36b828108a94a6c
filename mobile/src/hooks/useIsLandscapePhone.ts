import { useRootSize } from './useRootSize';

const MAX_LANDSCAPE_PHONE_HEIGHT = 500;

export function useIsLandscapePhone(): boolean {
  const { width, height } = useRootSize();
  return width > height && height < MAX_LANDSCAPE_PHONE_HEIGHT;
}
