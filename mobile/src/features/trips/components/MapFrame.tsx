import { createElement, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import type { Position } from '@/lib/position';
import { SPACING, useTheme } from '@/theme';

import { RouteMapContext } from './RouteMapContext';

interface MapFrameProps {
  route: Position[];
  endPosition: Position | null;
  isLive: boolean;
  /** Shown instead of the map if there is no position. */
  emptyText: string;
  /** Shown above the map. */
  notice?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function MapFrame({
  route,
  endPosition,
  isLive,
  emptyText,
  notice,
  style,
}: MapFrameProps): ReactElement {
  const { colors } = useTheme();
  const mapComponent = useContext(RouteMapContext);

  return (
    <Card style={[styles.card, { backgroundColor: colors.surfaceMuted }, style]}>
      {notice}
      {endPosition ? (
        <View style={styles.map}>
          {createElement(mapComponent, { route, endPosition, isLive })}
        </View>
      ) : (
        <View style={styles.empty}>
          <Icon name="map-outline" size={32} color="textSecondary" />
          <Text color="textSecondary" isCentered>
            {emptyText}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  map: { flexGrow: 1, minHeight: 124 },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
});
