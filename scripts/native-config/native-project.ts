import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

import { runExpo } from '../run-expo';

type Platform = 'ios' | 'android';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

/**
 * Runs `expo prebuild` on a temporary copy of the project, so that the work tree is not modified.
 * Returns the generated ios/ or android/ directory, which is deleted after the last test.
 */
export function generateNativeProject(platform: Platform): string {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'walktab-prebuild-'));
  after(() => rmSync(projectDirectory, { recursive: true }));
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', projectDirectory, '--no-install', '--platform', platform]);
  return path.join(projectDirectory, platform);
}

/** Returns the names of the React Native libraries that autolinking adds to a native build. */
export function listAutolinkedLibraries(platform: Platform): string[] {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'react-native-config', '--json', '-p', platform],
    { encoding: 'utf8' },
  );
  return Object.keys(JSON.parse(output).dependencies);
}

/** Returns the path of every file under node_modules that matches `pathPattern`. */
export function findLibraryFiles(pathPattern: RegExp): string[] {
  const filePaths = readdirSync('node_modules', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => pathPattern.test(filePath))
    .map((filePath) => path.join('node_modules', filePath));
  if (filePaths.length === 0) {
    throw new Error(`No file under node_modules matches ${pathPattern}.`);
  }
  return filePaths;
}
