// Exits with status 1 if the react-native-cloud-storage installed under the working directory is
// too old for an iOS release.
import { readFileSync } from 'node:fs';

import semver from 'semver';

const PACKAGE_NAME = 'react-native-cloud-storage';
const MINIMUM_VERSION = '3.1.1';

const { version }: { version: string } = JSON.parse(
  readFileSync(`node_modules/${PACKAGE_NAME}/package.json`, 'utf8'),
);

if (semver.lt(version, MINIMUM_VERSION)) {
  // Xcode lists a line that starts with "error:" in its issue navigator.
  console.error(
    `error: An iOS release requires ${PACKAGE_NAME} ${MINIMUM_VERSION} or later, but ${version} ` +
      'is installed. Earlier versions list only the iCloud files already known to the device, so ' +
      `a restore can miss records. Run: npm install "${PACKAGE_NAME}@^${MINIMUM_VERSION}"`,
  );
  process.exitCode = 1;
}
