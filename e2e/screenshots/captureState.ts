import { expect, type Page } from '@playwright/test';

import { test as base } from '../support/fixtures';
import { applySmallScreen, listLayoutProblems } from '../support/layoutAudit';
import type { Phone } from '../support/Phone';

const OUTPUT_DIRECTORY = 'output/screenshots';
const ANIMATION_WAIT_MS = 700;
const RENDER_WAIT_MS = 150;
const MAX_FULL_LENGTH = 4000;

// The states include failures, which the browser and React log.
const test = base.extend({ expectedConsoleErrors: [/./, { option: true }] });

/** Makes the viewport as tall as the content of the visible scroll view. */
async function expandViewport(page: Page) {
  await page.waitForTimeout(RENDER_WAIT_MS);
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div')]
        .filter((element) => element.checkVisibility())
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_FULL_LENGTH) });
}

async function saveScreenshot(page: Page, variant: string, name: string, isFullLength: boolean) {
  if (isFullLength) {
    await expandViewport(page);
  }
  await page.waitForTimeout(RENDER_WAIT_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
}

/** Saves the state that `reachState` leads to in both themes, and on the smallest screen. */
export function captureState(
  name: string,
  reachState: (phone: Phone) => Promise<unknown>,
  { isFullLength = false } = {},
) {
  test(name, async ({ phone, page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 24, bottom: 24 } });
    await phone.launch();
    await reachState(phone);
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, colorScheme, name, isFullLength);
    }
    await applySmallScreen(page);
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    await saveScreenshot(page, 'small', name, isFullLength);
    expect(await listLayoutProblems(page)).toEqual([]);
  });
}
