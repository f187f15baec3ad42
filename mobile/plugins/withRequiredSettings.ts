import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Fails `expo prebuild` for a setting without which the built app would crash. */
const withRequiredSettings: ConfigPlugin<'ios' | 'android'> = (baseConfig, platform) =>
  withDangerousMod(baseConfig, [
    platform,
    (modConfig) => {
      const { EAS_BUILD_PROFILE = 'development' } = process.env;
      const requiredNames = [`GOOGLE_MAPS_${platform.toUpperCase()}_API_KEY`];
      if (EAS_BUILD_PROFILE !== 'development') requiredNames.push('EXPO_PUBLIC_API_URL');

      const missingNames = requiredNames.filter((name) => !process.env[name]);
      if (missingNames.length > 0) {
        throw new Error(`${missingNames.join(', ')} must be set. See docs/phone-builds.md.`);
      }
      return modConfig;
    },
  ]);

export default withRequiredSettings;
