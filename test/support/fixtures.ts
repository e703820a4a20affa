import { test as base, expect } from '@playwright/test';
import { PHONE } from './chromium';
import { Phone } from './phone';
import { startStack } from './stack';

/** The browser's own log of a refused or cut-off request, which tests cause on purpose. */
const NETWORK_LOG = /^Failed to load resource/;

export const test = base.extend({
  stack: [
    async ({}, use) => {
      const stack = await startStack();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  /** Each call is another device. An error in any one's console fails the test. */
  newPhone: async ({ browser, stack }, use) => {
    const contexts = [];
    const errors = [];
    await use(async ({ url = stack.url, ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (line) => {
        if (line.type() === 'error' && !NETWORK_LOG.test(line.text())) errors.push(line.text());
      });
      return new Phone(page, url);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  phone: async ({ newPhone }, use) => use(await newPhone()),
});

export { expect };
export { History } from '../../dev/learners/history';
export { course } from './course';
