import type { ReactElement } from 'react';
import { Image } from 'react-native';

/** The app's icon. */
export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}
