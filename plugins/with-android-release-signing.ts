import type { ExpoConfig } from 'expo/config';
import { withAppBuildGradle } from 'expo/config-plugins';

const SIGNING_BLOCK = `
android {
    signingConfigs {
        release {
            if (project.hasProperty('WALKTAB_UPLOAD_STORE_FILE')) {
                storeFile file(WALKTAB_UPLOAD_STORE_FILE)
                storePassword WALKTAB_UPLOAD_STORE_PASSWORD
                keyAlias WALKTAB_UPLOAD_KEY_ALIAS
                keyPassword WALKTAB_UPLOAD_KEY_PASSWORD
            }
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}
`;

/**
 * Signs release builds with the upload key named by the WALKTAB_UPLOAD_* Gradle properties. Expo's
 * template signs them with its public debug key, which Google Play rejects.
 */
export default function withAndroidReleaseSigning(config: ExpoConfig): ExpoConfig {
  return withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents += SIGNING_BLOCK;
    return modConfig;
  });
}
