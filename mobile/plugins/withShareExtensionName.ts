import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';

/** expo-sharing has no option for the display name, which defaults to "expo-sharing-extension". */
const withShareExtensionName: ConfigPlugin = (baseConfig) =>
  withFinalizedMod(baseConfig, [
    'ios',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const plistPath = path.join(platformProjectRoot, 'expo-sharing-extension/Info.plist');
      const plist = await readFile(plistPath, 'utf8');
      const displayNamePattern = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
      await writeFile(plistPath, plist.replace(displayNamePattern, modConfig.name));
      return modConfig;
    },
  ]);

export default withShareExtensionName;
