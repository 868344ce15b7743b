import { defineConfig } from '@playwright/test';

import flowConfig from '../playwright.config';

export default defineConfig({
  ...flowConfig,
  testDir: '.',
  outputDir: '../../build/e2e',
  timeout: 600_000,
  fullyParallel: true,
});
