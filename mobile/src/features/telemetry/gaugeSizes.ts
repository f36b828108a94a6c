import type { TileSize } from '@/components/ui';

const MIN_TABLET_SIZE = 640;
/** Five rows of extra large tiles fit in this window height. */
const MIN_EXTRA_LARGE_HEIGHT = 1_000;

interface GaugeSizes {
  headerSize: TileSize;
  gridSize: TileSize;
}

/** Returns the largest Dashboard tiles that suit a window. */
export function getGaugeSizes({ width, height }: { width: number; height: number }): GaugeSizes {
  if (Math.min(width, height) < MIN_TABLET_SIZE)
    return { headerSize: 'large', gridSize: 'regular' };
  const size = height >= MIN_EXTRA_LARGE_HEIGHT ? 'extraLarge' : 'large';
  return { headerSize: size, gridSize: size };
}
