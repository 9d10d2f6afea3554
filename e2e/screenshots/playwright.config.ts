import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  outputDir: '../../output/playwright',
  use: { ...baseConfig.use, deviceScaleFactor: 2, trace: 'off' },
  projects: [{ name: 'screenshots', testDir: '.', testMatch: '*.states.ts' }],
});
