import { defineConfig } from '@playwright/test';
import { join } from 'node:path';

import { findChromium } from './findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 5199);

export default defineConfig({
  testDir: 'flows',
  outputDir: '../build/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 1200, height: 900 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    // A stale dependency cache would reload the page during the first flow.
    command: `npm run dev -- --port ${port} --strictPort --force`,
    cwd: join(__dirname, '..'),
    port,
    reuseExistingServer: !process.env.CI,
  },
});
