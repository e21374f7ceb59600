import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI with no network access, and throws if it exits with a non-zero status. */
export function runExpo(args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
