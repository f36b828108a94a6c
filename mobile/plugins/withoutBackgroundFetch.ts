import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager always adds the `fetch` background mode. App Review rejects an unused mode. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });

export default withoutBackgroundFetch;
