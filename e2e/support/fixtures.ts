import { test as base, expect } from '@playwright/test';
import { serveBuild } from './staticServer';

const LOCAL_URL = /^(data:|blob:|http:\/\/127\.0\.0\.1:)/;
const SLIDING_SHEET = '[aria-modal] [style*="translateY"]:not([style*="translateY(0px)"]):has(h1)';

export const test = base.extend({
  /** Which entry point's web export to serve: 'production' or 'dev'. */
  entryPoint: ['production', { option: true }],

  /** Settings that are already saved when the app first starts. */
  savedSettings: [null, { option: true }],

  baseURL: async ({ entryPoint }, use) => {
    const server = await serveBuild(entryPoint);
    await use(server.url);
    server.close();
  },

  storageState: async ({ baseURL, savedSettings }, use) => {
    const localStorage = [{ name: 'mathani/v1/settings', value: JSON.stringify(savedSettings) }];
    await use({ cookies: [], origins: savedSettings ? [{ origin: baseURL, localStorage }] : [] });
  },

  /** Actions wait for a sliding sheet, or a button could move away between press and release. */
  page: async ({ page }, use) => {
    await page.addLocatorHandler(page.locator(SLIDING_SHEET).first(), async () => {});
    await use(page);
  },

  /**
   * Fails the test on a console error, an uncaught exception or a request to another host. A test
   * that provokes one on purpose pushes a pattern for it to this array.
   */
  expectedErrors: [
    async ({ context }, use) => {
      const errors = [];
      const patterns = [];
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });
      context.on('weberror', (error) => errors.push(error.error().stack || String(error.error())));
      context.on('request', (request) => {
        if (!LOCAL_URL.test(request.url())) errors.push(`external request to ${request.url()}`);
      });
      await use(patterns);
      expect(errors.filter((error) => !patterns.some((pattern) => pattern.test(error)))).toEqual(
        [],
      );
    },
    { auto: true },
  ],
});

export { expect };
