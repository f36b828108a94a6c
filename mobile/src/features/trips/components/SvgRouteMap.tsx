import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Polyline } from 'react-native-svg';

import { Icon, Text } from '@/components/ui';
import { useFormatters } from '@/hooks';
import { formatMessage } from '@/i18n';
import { roundTo } from '@/lib/roundTo';
import { SPACING, useTheme } from '@/theme';

import {
  createProjection,
  expandBounds,
  getBounds,
  getScaleValue,
  type Point,
  type Size,
} from './mapProjection';
import type { RouteMapProps } from './routeMapProps';

const MAP_PADDING = 32;
/** A point is stored every 100 m, so the truck can be this far past the route's end. */
const ROUTE_MARGIN_KM = 0.1;
const MAX_SCALE_WIDTH = 80;
const ROUTE_STROKE = { strokeWidth: 5, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function formatPoint({ x, y }: Point): string {
  return `${roundTo(x, 1)},${roundTo(y, 1)}`;
}

/** Squares as wide as the scale bar, centered on the map. */
function buildGridPath({ width, height }: Size, spacing: number): string {
  let path = '';
  for (let x = (width / 2) % spacing; x < width; x += spacing) path += `M${x} 0V${height}`;
  for (let y = (height / 2) % spacing; y < height; y += spacing) path += `M0 ${y}H${width}`;
  return path;
}

function RouteDrawing({
  route,
  endPosition,
  isLive,
  size,
}: RouteMapProps & { size: Size }): ReactElement {
  const { colors } = useTheme();
  const { convertMetric, formatDistance, formatInteger } = useFormatters();
  const lastRoutePosition = route.at(-1) ?? endPosition;

  // The truck moves every second, but the route grows only with each stored point.
  const { pointsPerKm, projectPosition, polyline } = useMemo(() => {
    const projection = createProjection(
      expandBounds(getBounds([...route, lastRoutePosition]), ROUTE_MARGIN_KM),
      size,
      MAP_PADDING,
    );
    return {
      ...projection,
      polyline: route.map(projection.projectPosition).map(formatPoint).join(' '),
    };
  }, [route, lastRoutePosition, size]);

  const start = route[0] && projectPosition(route[0]);
  const routeEnd = projectPosition(lastRoutePosition);
  const end = projectPosition(endPosition);

  const unitsPerKm = convertMetric('odometerKm', 1);
  const scaleValue = getScaleValue((MAX_SCALE_WIDTH / pointsPerKm) * unitsPerKm);
  const scaleKm = scaleValue / unitsPerKm;
  const scaleWidth = scaleKm * pointsPerKm;
  const { text, unit } = formatDistance(scaleKm);

  return (
    <>
      <Svg {...size}>
        <Path d={buildGridPath(size, scaleWidth)} stroke={colors.border} strokeWidth={1} />
        <Polyline points={polyline} fill="none" stroke={colors.primary} {...ROUTE_STROKE} />
        <Line
          x1={routeEnd.x}
          y1={routeEnd.y}
          x2={end.x}
          y2={end.y}
          stroke={colors.primary}
          {...ROUTE_STROKE}
        />
        {start && (
          <Circle
            cx={start.x}
            cy={start.y}
            r={6}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={3}
          />
        )}
        {isLive && <Circle cx={end.x} cy={end.y} r={20} fill={colors.primary} opacity={0.18} />}
        <Circle
          cx={end.x}
          cy={end.y}
          r={9}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={3}
        />
      </Svg>
      <View style={styles.compass}>
        <Icon name="caret-up" size={12} color="textSecondary" />
        <Text variant="caption" weight="medium" color="textSecondary">
          {formatMessage('trips.map.north')}
        </Text>
      </View>
      <View style={styles.scale}>
        <Text variant="caption" color="textSecondary">
          {scaleValue < 1 ? text : `${formatInteger(scaleValue)} ${unit}`}
        </Text>
        <View style={[styles.scaleBar, { width: scaleWidth, borderColor: colors.textSecondary }]} />
      </View>
    </>
  );
}

/** Draws the whole route to scale on a plain grid. It needs no map tiles and no Maps key. */
export function SvgRouteMap(props: RouteMapProps): ReactElement {
  const { colors } = useTheme();
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={formatMessage('trips.map.label')}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.surfaceMuted }]}
    >
      {size && <RouteDrawing {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  compass: { position: 'absolute', top: SPACING.sm, left: SPACING.md, alignItems: 'center' },
  scale: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
