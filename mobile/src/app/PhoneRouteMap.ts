import { Platform } from 'react-native';

import { NativeRouteMap } from '@/features/trips/components/NativeRouteMap';
import { SvgRouteMap } from '@/features/trips/components/SvgRouteMap';

import { appConfig } from './appConfig';

/** Without a key, iOS falls back to Apple Maps, but Google Maps on Android crashes as it mounts. */
export const PhoneRouteMap =
  appConfig.hasMapsKey || Platform.OS === 'ios' ? NativeRouteMap : SvgRouteMap;
