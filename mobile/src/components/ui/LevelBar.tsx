import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme, type ColorName } from '@/theme';

export function LevelBar({
  levelPct,
  color,
}: {
  levelPct: number;
  color: ColorName;
}): ReactElement {
  const backgroundColor = useTheme().colors[color];
  return (
    <View style={styles.bar}>
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]} />
      <View style={[styles.level, { width: `${levelPct}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 4,
    marginRight: 4,
    marginBottom: 4,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  track: { opacity: 0.18 },
  level: { height: '100%', borderRadius: RADIUS.pill },
});
