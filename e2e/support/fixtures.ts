import { test as base, expect } from '@playwright/test';

import { Phone } from './Phone';

export const test = base.extend<{ phone: Phone; expectedConsoleErrors: RegExp | null }>({
  expectedConsoleErrors: [null, { option: true }],

  /** A freshly installed app. The test fails on any console error or uncaught exception. */
  phone: async ({ page, expectedConsoleErrors }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !expectedConsoleErrors?.test(message.text())) {
        errors.push(`${message.text()} ${message.location().url}`);
      }
    });
    const phone = new Phone(page);
    await phone.launch();
    await provide(phone);
    await phone.restorePrices();
    expect(errors).toEqual([]);
  },
});

/** Chromium logs every response with an error status as a console error. */
export const HTTP_ERROR_LOG = /^Failed to load resource/;
