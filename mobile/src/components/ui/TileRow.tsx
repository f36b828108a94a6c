import { Children, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '@/theme';

interface TileRowProps {
  /** The narrowest that a tile may be at the default text size. */
  minTileWidth?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Gives tiles equal widths, and wraps them when the screen is narrow or the text is large. */
export function TileRow({ minTileWidth = 88, style, children }: TileRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: minTileWidth * fontScale }];
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (tile) => tile && <View style={cellStyle}>{tile}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
