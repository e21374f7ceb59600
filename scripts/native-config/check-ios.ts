import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import plist from '@expo/plist';
import type { ExpoConfig } from 'expo/config';

import { findLibraryFiles, generateNativeProject, listAutolinkedLibraries } from './native-project';

type PrivacyManifest = NonNullable<NonNullable<ExpoConfig['ios']>['privacyManifests']>;

const ICLOUD_CONTAINER = 'iCloud.com.walktab.app';

const iosDirectory = generateNativeProject('ios');
const appDirectory = path.join(iosDirectory, 'Walktab');
const privacyManifestPath = path.join(appDirectory, 'PrivacyInfo.xcprivacy');

function readPlist<Contents = Record<string, unknown>>(filePath: string): Contents {
  return { ...plist.parse(readFileSync(filePath, 'utf8')) };
}

function listRequiredReasons(manifestPath: string): string[] {
  const { NSPrivacyAccessedAPITypes = [] } = readPlist<PrivacyManifest>(manifestPath);
  return NSPrivacyAccessedAPITypes.flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map((code) => `${api.NSPrivacyAccessedAPIType} ${code}`),
  );
}

void test('the entitlements grant iCloud documents in one container and nothing else', () => {
  assert.deepEqual(readPlist(path.join(appDirectory, 'Walktab.entitlements')), {
    'com.apple.developer.icloud-container-environment': 'Production',
    'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER],
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': [ICLOUD_CONTAINER],
  });
});

void test('the iCloud container is private', () => {
  assert.equal(readPlist(path.join(appDirectory, 'Info.plist')).NSUbiquitousContainers, undefined);
});

void test('react-native-cloud-storage is linked on iOS', () => {
  assert.ok(listAutolinkedLibraries('ios').includes('react-native-cloud-storage'));
});

void test('the privacy manifest declares no tracking', () => {
  const manifest = readPlist<PrivacyManifest>(privacyManifestPath);
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyTrackingDomains, []);
});

void test('the privacy manifest declares no collected data', () => {
  assert.deepEqual(readPlist<PrivacyManifest>(privacyManifestPath).NSPrivacyCollectedDataTypes, []);
});

void test('the privacy manifest declares the required-reason APIs of the installed libraries', () => {
  const expectedReasons = findLibraryFiles(/PrivacyInfo\.xcprivacy$/).flatMap(listRequiredReasons);
  assert.deepEqual(new Set(listRequiredReasons(privacyManifestPath)), new Set(expectedReasons));
});

void test('over-the-air updates are off on iOS', () => {
  assert.equal(readPlist(path.join(appDirectory, 'Supporting/Expo.plist')).EXUpdatesEnabled, false);
});

void test('an Xcode build phase runs the react-native-cloud-storage version check', () => {
  assert.match(
    readFileSync(path.join(iosDirectory, 'Walktab.xcodeproj/project.pbxproj'), 'utf8'),
    /shellScript = .*scripts\/check-cloud-storage-version\.ts/,
  );
});
