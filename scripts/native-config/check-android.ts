import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { findLibraryFiles, generateNativeProject, listAutolinkedLibraries } from './native-project';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const appDirectory = path.join(generateNativeProject('android'), 'app');
const libraryManifestPaths = findLibraryFiles(/src\/main\/AndroidManifest\w*\.xml$/);

function getManifestPath(sourceSet: string): string {
  return path.join(appDirectory, 'src', sourceSet, 'AndroidManifest.xml');
}

/** Applies the manifest merger's rule for permissions, from the lowest priority to the highest. */
async function listMergedPermissions(buildType: 'debug' | 'release'): Promise<string[]> {
  const manifestPaths = [
    ...libraryManifestPaths,
    getManifestPath('main'),
    getManifestPath(buildType),
  ];
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(attributes['android:name']);
      } else {
        permissions.add(attributes['android:name']);
      }
    }
  }
  return [...permissions];
}

async function getApplicationAttribute(name: string): Promise<string | undefined> {
  return getMainApplicationOrThrow(await readAndroidManifestAsync(getManifestPath('main'))).$[name];
}

void test('Auto Backup is on', async () => {
  assert.equal(await getApplicationAttribute('android:allowBackup'), 'true');
});

void test('no manifest replaces the default backup rules, which cover filesDir', () => {
  for (const manifestPath of [...libraryManifestPaths, getManifestPath('main')]) {
    assert.doesNotMatch(
      readFileSync(manifestPath, 'utf8'),
      /android:(fullBackupContent|dataExtractionRules|backupAgent)/,
      `${manifestPath} declares backup rules.`,
    );
  }
});

void test('expo-sqlite keeps databases in filesDir', () => {
  assert.match(
    readFileSync(
      'node_modules/expo-sqlite/android/src/main/java/expo/modules/sqlite/SQLiteModule.kt',
      'utf8',
    ),
    /"defaultDatabaseDirectory"\) \{\s*context\.filesDir/,
  );
});

void test('a release build requests only the VIBRATE permission', async () => {
  assert.deepEqual(await listMergedPermissions('release'), ['android.permission.VIBRATE']);
});

void test('a debug build keeps the INTERNET permission for Metro', async () => {
  assert.ok((await listMergedPermissions('debug')).includes('android.permission.INTERNET'));
});

void test('react-native-cloud-storage is not linked on Android', () => {
  assert.ok(!listAutolinkedLibraries('android').includes('react-native-cloud-storage'));
});

void test('predictive back is off', async () => {
  assert.equal(await getApplicationAttribute('android:enableOnBackInvokedCallback'), 'false');
});

void test('the last signing configuration assigned in build.gradle is the upload key', () => {
  const buildScript = readFileSync(path.join(appDirectory, 'build.gradle'), 'utf8');
  assert.equal(buildScript.match(/signingConfigs\.\w+/g)?.at(-1), 'signingConfigs.release');
});
