// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import mobileConfig from '../mobile/app.config';

const { name, slug, scheme, version, platforms, userInterfaceStyle, extra } = mobileConfig;

/** This project is never compiled natively: its bundle loads in the development build of mobile/. */
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  platforms,
  userInterfaceStyle,
  extra,
  android: { package: mobileConfig.android?.package },
  ios: { bundleIdentifier: mobileConfig.ios?.bundleIdentifier },
};

export default config;
