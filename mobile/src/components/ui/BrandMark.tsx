import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

/** The app's icon. */
export function BrandMark(): ReactElement {
  return (
    <Image aria-hidden source={require('../../../assets/splash-icon.png')} style={styles.mark} />
  );
}

const styles = StyleSheet.create({
  mark: { width: 64, height: 64 },
});
