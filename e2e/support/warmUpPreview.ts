import { chromium, type FullConfig } from '@playwright/test';

const COMPILATION_TIMEOUT_MS = 180_000;

/** Vite compiles the app on its first load, which must not count toward a test's timeout. */
export default async function warmUpPreview(config: FullConfig): Promise<void> {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ baseURL });
  await page.goto('/phone.html', { timeout: COMPILATION_TIMEOUT_MS });
  await browser.close();
}
