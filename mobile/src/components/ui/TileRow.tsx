import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme';

interface TileRowProps {
  /** The narrowest that a tile may be at the default text size. */
  minTileWidth?: number;
  children: ReactNode;
}

/** Gives tiles equal widths, and wraps them when the screen is narrow or the text is large. */
export function TileRow({ minTileWidth = 88, children }: TileRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: minTileWidth * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (tile) => tile && <View style={cellStyle}>{tile}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
