import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES_NAME = 'data_extraction_rules';

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return manifestConfig;
  });

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const { platformProjectRoot } = projectConfig.modRequest;
      const directory = path.join(platformProjectRoot, 'app/src/main/res/xml');
      const fileName = `${RULES_NAME}.xml`;
      await mkdir(directory, { recursive: true });
      await copyFile(path.join(__dirname, fileName), path.join(directory, fileName));
      return projectConfig;
    },
  ]);

/** From Android 12, `allowBackup: false` no longer stops a transfer to a new phone. These rules do. */
const withoutAndroidBackup: ConfigPlugin = (config) => withRulesFile(withRulesAttribute(config));

export default withoutAndroidBackup;
