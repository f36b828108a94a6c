import type { TileSize } from '@/components/ui';
import type { Size } from '@/hooks';

const MIN_TABLET_SIZE = 640;
/** Five rows of extra large tiles fit in this height. */
const MIN_EXTRA_LARGE_HEIGHT = 1_000;

interface GaugeSizes {
  headerSize: TileSize;
  gridSize: TileSize;
}

/** Returns the largest Dashboard tiles that suit the app's size. */
export function getGaugeSizes({ width, height }: Size): GaugeSizes {
  if (Math.min(width, height) < MIN_TABLET_SIZE)
    return { headerSize: 'large', gridSize: 'regular' };
  const size = height >= MIN_EXTRA_LARGE_HEIGHT ? 'extraLarge' : 'large';
  return { headerSize: size, gridSize: size };
}
