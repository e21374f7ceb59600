import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

let projectDirectory: string;

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'walktab-version-'));
});

afterEach(() => {
  rmSync(projectDirectory, { recursive: true });
});

function runCheck(installedVersion: string): SpawnSyncReturns<string> {
  const packageDirectory = path.join(projectDirectory, 'node_modules/react-native-cloud-storage');
  mkdirSync(packageDirectory, { recursive: true });
  writeFileSync(
    path.join(packageDirectory, 'package.json'),
    JSON.stringify({ version: installedVersion }),
  );
  return spawnSync(
    process.execPath,
    [require.resolve('tsx/cli'), require.resolve('./check-cloud-storage-version')],
    { cwd: projectDirectory, encoding: 'utf8' },
  );
}

test.each(['2.9.9', '3.1.0', '3.1.1-beta.1'])('refuses a release with version %s', (version) => {
  expect(runCheck(version)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${version} is installed`),
  });
});

test.each(['3.1.1', '3.10.0', '10.0.0'])('allows a release with version %s', (version) => {
  expect(runCheck(version).status).toBe(0);
});

test('a refusal names the update command', () => {
  expect(runCheck('3.1.0').stderr).toContain('npm install "react-native-cloud-storage@^3.1.1"');
});
