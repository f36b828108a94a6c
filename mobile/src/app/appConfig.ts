import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { GatewayUuids } from '@/services/gateway/TruckGateway';

/** What app.config.ts validates and embeds in a build as `extra`. */
export interface EmbeddedConfig {
  apiUrl: string;
  gatewayUuids: GatewayUuids;
  hasAndroidMapsKey: boolean;
  hasIosMapsKey: boolean;
}

const extra = Constants.expoConfig?.extra as EmbeddedConfig;

/** The settings of this build. */
export const appConfig = {
  /** Only a development build can lack it. */
  get apiUrl(): string {
    if (!extra.apiUrl) throw new Error('API_URL must be set in the environment or in mobile/.env');
    return extra.apiUrl;
  },
  gatewayUuids: extra.gatewayUuids,
  /** Whether the build has a Google Maps key for this platform. */
  hasMapsKey: Platform.OS === 'ios' ? extra.hasIosMapsKey : extra.hasAndroidMapsKey,
};
