import type { ExpoConfig } from 'expo/config';
import { withXcodeProject } from 'expo/config-plugins';

// The two .xcode.env files define NODE_BINARY, because Xcode does not inherit the shell's PATH.
const SHELL_SCRIPT_LINES = [
  'if [ "$CONFIGURATION" = Debug ]; then exit 0; fi',
  'cd "$PROJECT_DIR/.."',
  '. ios/.xcode.env',
  'if [ -f ios/.xcode.env.local ]; then . ios/.xcode.env.local; fi',
  '"$NODE_BINARY" --import tsx scripts/check-cloud-storage-version.ts',
];

/**
 * Adds a build phase that runs the react-native-cloud-storage version check in every configuration
 * except Debug, so that an archive started directly from Xcode is checked too.
 */
export default function withIosReleaseCheck(config: ExpoConfig): ExpoConfig {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    project.addBuildPhase(
      [],
      'PBXShellScriptBuildPhase',
      'Check react-native-cloud-storage version',
      project.getFirstTarget().uuid,
      { shellPath: '/bin/sh', shellScript: SHELL_SCRIPT_LINES.join('\\n'), alwaysOutOfDate: true },
    );
    return modConfig;
  });
}
