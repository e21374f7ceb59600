import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

/**
 * Removes the NSUbiquitousContainers key that react-native-cloud-storage adds to Info.plist. The
 * key publishes the container in iCloud Drive; without it, the container is private.
 */
export default function withPrivateICloudContainer(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSUbiquitousContainers;
    return modConfig;
  });
}
