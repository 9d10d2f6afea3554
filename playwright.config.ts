import { defineConfig } from '@playwright/test';
import which from 'which';

import { E2E_URLS } from './dev/stack/e2eAddresses';
import type { ContractOptions } from './e2e/contract/fixtures';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
/** The first start includes a cold build of the server. */
const STACK_START_TIMEOUT_MS = 15 * 60_000;

/** Without a result, Playwright uses the browser that `npx playwright install` provides. */
function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean) ||
    undefined
  );
}

export default defineConfig<ContractOptions>({
  outputDir: 'output/playwright',
  globalSetup: require.resolve('./e2e/support/warmUpPreview'),
  forbidOnly: Boolean(process.env.CI),
  // All tests share one store, whose prices they change.
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: E2E_URLS.preview,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    trace: 'retain-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  // The journeys run first, while no demo product has a cached report.
  projects: [
    { name: 'journeys', testDir: 'e2e', testMatch: /e2e[\\/][^\\/]+\.spec\.ts$/ },
    {
      name: 'server',
      testDir: 'e2e/contract',
      use: { baseURL: E2E_URLS.api, controlUrl: E2E_URLS.control },
    },
    {
      name: 'fake-api',
      testDir: 'e2e/contract',
      testIgnore: 'catalog.spec.ts',
      use: { baseURL: E2E_URLS.fakeApi, controlUrl: E2E_URLS.fakeApi },
    },
  ],
  webServer: {
    command: 'node --import tsx dev/stack/main.ts e2e',
    cwd: __dirname,
    url: `${E2E_URLS.preview}/phone.html`,
    timeout: STACK_START_TIMEOUT_MS,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
