import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_DEFAULT,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';

import { appConfig } from '@/app/appConfig';
import { Button } from '@/components/ui';
import { useIsMotionReduced } from '@/hooks';
import { formatMessage } from '@/i18n';
import type { Position } from '@/lib/position';
import { SPACING, useTheme } from '@/theme';

import { getBounds } from './mapProjection';
import type { RouteMapProps } from './routeMapProps';
import { SvgRouteMap } from './SvgRouteMap';

const ROUTE_WIDTH = 5;

/** About 3 km. */
const LIVE_SPAN_DEGREES = 0.03;

/** Leaves room around a whole route for its pins. */
const STATIC_SPAN_FACTOR = 1.6;

function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function getInitialRegion({ route, endPosition, isLive }: RouteMapProps): Region {
  if (isLive) {
    return {
      ...toLatLng(endPosition),
      latitudeDelta: LIVE_SPAN_DEGREES,
      longitudeDelta: LIVE_SPAN_DEGREES,
    };
  }
  const { center, latSpan, lonSpan } = getBounds([...route, endPosition]);
  return {
    ...toLatLng(center),
    latitudeDelta: latSpan * STATIC_SPAN_FACTOR,
    longitudeDelta: lonSpan * STATIC_SPAN_FACTOR,
  };
}

function TiledMap(props: RouteMapProps): ReactElement {
  const { route, endPosition, isLive } = props;
  const { colors, isDark } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => getInitialRegion(props));
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasPanned, setHasPanned] = useState(false);

  const coordinates = useMemo(() => route.map(toLatLng), [route]);
  const { lat, lon } = endPosition;
  const end = useMemo(() => toLatLng({ lat, lon }), [lat, lon]);
  const isFollowing = isLive && isLoaded && !hasPanned;

  useEffect(() => {
    if (!isFollowing) return;
    // Moving only the center keeps the zoom that the driver chose.
    if (isMotionReduced) mapRef.current?.setCamera({ center: end });
    else mapRef.current?.animateCamera({ center: end });
  }, [end, isFollowing, isMotionReduced]);

  // Without a key, iOS shows Apple Maps, which has no `onMapLoaded`.
  const providerProps = appConfig.hasMapsKey
    ? ({ provider: PROVIDER_GOOGLE, onMapLoaded: () => setIsLoaded(true) } as const)
    : { provider: PROVIDER_DEFAULT, onMapReady: () => setIsLoaded(true) };

  return (
    <View style={[StyleSheet.absoluteFill, !isLive && styles.static]}>
      <MapView
        ref={mapRef}
        {...providerProps}
        accessibilityLabel={formatMessage('trips.map.label')}
        initialRegion={initialRegion}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onPanDrag={() => setHasPanned(true)}
        style={StyleSheet.absoluteFill}
      >
        {coordinates[0] && (
          <>
            <Polyline
              coordinates={coordinates}
              strokeColor={colors.primary}
              strokeWidth={ROUTE_WIDTH}
            />
            {/* Apart from the route, which then crosses to the native map only when it grows. */}
            <Polyline
              coordinates={[...coordinates.slice(-1), end]}
              strokeColor={colors.primary}
              strokeWidth={ROUTE_WIDTH}
            />
            <Marker
              coordinate={coordinates[0]}
              pinColor={colors.success}
              title={formatMessage('trips.map.start')}
            />
          </>
        )}
        <Marker
          coordinate={end}
          pinColor={colors.primary}
          title={formatMessage(isLive ? 'trips.map.truck' : 'trips.map.end')}
        />
      </MapView>
      {!isLoaded && <SvgRouteMap {...props} />}
      {hasPanned && (
        <Button
          label={formatMessage('trips.map.recenter')}
          icon="locate"
          onPress={() => setHasPanned(false)}
          style={styles.recenter}
        />
      )}
    </View>
  );
}

/** The route on map tiles. Until they load, which offline may be never, `SvgRouteMap` covers them. */
export function NativeRouteMap(props: RouteMapProps): ReactElement {
  const { isDark } = useTheme();
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <TiledMap key={isDark ? 'dark' : 'light'} {...props} />;
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
  recenter: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
