import type { Page } from '@playwright/test';

import { MAX_FONT_SCALE, sizes } from '../../src/theme/tokens';

const RESIZE_WAIT_MS = 200;

/** Applies the smallest supported screen and the largest font scale to what is on screen now. */
export async function applySmallScreen(page: Page) {
  await page.setViewportSize({ width: 320, height: 568 });
  // An open sheet takes its position from the window's height when its text next changes size.
  await page.waitForTimeout(RESIZE_WAIT_MS);
  // A browser has no system font scale, so each text is scaled as the phone would scale it.
  await page.evaluate((scale) => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], span, input')]
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => /Inter|Outfit/.test(style.fontFamily))
      // The large price field and the figures inside a dial do not scale.
      .filter(({ element, style }) => element.tagName !== 'INPUT' || style.fontSize !== '30px')
      .filter(({ element }) => element.parentElement?.previousElementSibling?.tagName !== 'svg')
      .map(({ element, style }) => ({
        element,
        fontSize: `${parseFloat(style.fontSize) * scale}px`,
        lineHeight: `${parseFloat(style.lineHeight) * scale}px`,
      }));
    texts.forEach(({ element, ...style }) => Object.assign(element.style, style));
  }, MAX_FONT_SCALE);
}

/** Lists controls that are too small or unnamed, and text that is clipped or split mid-word. */
export function listLayoutProblems(page: Page) {
  return page.evaluate((minimumSize) => {
    const problems: string[] = [];
    const selectVisible = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
      );

    const controlRoles = ['button', 'tab', 'radio', 'switch', 'slider'];
    for (const control of selectVisible(`input, ${controlRoles.map((role) => `[role=${role}]`)}`)) {
      const name = control.ariaLabel ?? control.innerText;
      const { width, height } = control.getBoundingClientRect();
      if (Math.round(Math.min(width, height)) < minimumSize) {
        problems.push(`"${name}" measures ${width} × ${height}`);
      }
      if (!/\p{L}|\d/u.test(name)) {
        problems.push(`A control has no name: ${control.outerHTML.slice(0, 80)}`);
      }
    }

    for (const sheet of selectVisible('[data-testid="sheetContent"]')) {
      if (sheet.getBoundingClientRect().bottom > innerHeight + 1) {
        problems.push('The sheet extends below the screen');
      }
    }

    for (const text of selectVisible('[dir="auto"]:not([inputmode="url"])')) {
      const style = getComputedStyle(text);
      const isTruncatedByDesign = style.textOverflow === 'ellipsis';
      if (text.getBoundingClientRect().right > innerWidth + 1) {
        problems.push(`"${text.innerText}" runs off the screen`);
      }
      // A browser splits a word that does not fit; without that, the word overflows measurably.
      text.style.overflowWrap = 'normal';
      if (!isTruncatedByDesign && text.scrollWidth > text.clientWidth + 1) {
        problems.push(`"${text.innerText}" does not fit its box`);
      }
      text.style.overflowWrap = '';
    }
    return problems;
  }, sizes.touchTarget);
}
