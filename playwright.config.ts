import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/find-chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8093);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `sirv dev/dist --dev --quiet --port ${PORT}`, port: PORT },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'benchmark',
      testDir: 'benchmarks',
      testMatch: '*.benchmark.ts',
      workers: 1,
      timeout: 0,
    },
  ],
});
