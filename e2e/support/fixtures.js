import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';
import { startServer } from '../../backend/test/support/server.js';
import { createSeed } from './seed.js';

export { expect };

/** Puts a session where the web build keeps it. Only once: a reload must find the app's own. */
export function storeSession({ lasting, ...entries }) {
  const area = lasting ? localStorage : sessionStorage;
  if (area.getItem('seeded')) return;
  for (const [key, value] of Object.entries({ ...entries, seeded: 'yes' }))
    area.setItem(key, value);
}

function watchForFaults(page, origin, faults) {
  page.on('pageerror', (error) => faults.push(`Page error: ${error.stack}`));
  page.on('console', (message) => {
    if (/Content Security Policy/i.test(message.text())) faults.push(message.text());
  });
  return page.context().route(
    (url) => url.protocol.startsWith('http') && url.origin !== origin,
    (route) => {
      faults.push(`Request to another host: ${route.request().url()}`);
      return route.abort();
    },
  );
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
    async ({}, use) => {
      const server = await startServer({ demo: true });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  seed: ({ server }, use) => use(createSeed(server.url)),

  /**
   * `openApp(person?, {language, lasting, ...contextOptions})` gives a page in a context of its own.
   * A session that isn't `lasting` is kept to its tab, as on a shared device.
   */
  async openApp({ browser, server }, use) {
    const faults = [];
    const contexts = [];
    await use(async (person, { language = 'ar', lasting = true, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      await watchForFaults(page, new URL(server.url).origin, faults);
      const session = person && {
        tokens: JSON.stringify(person.tokens),
        user: JSON.stringify(person.user),
      };
      await page.addInitScript(storeSession, { lasting, locale: language, ...session });
      await page.goto(server.url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

/** Text on the screen in view. Covered screens and tabs stay in the document. */
export const shown = (page, text, options) =>
  page
    .getByText(text, options)
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));

export const see = (page, text) => expect(shown(page, text).first()).toBeVisible();

/** Fails on what axe rates serious or critical, in light and in dark. */
export async function expectAccessible(page) {
  // A sheet takes its role only once it has faded in.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await page.evaluate(async () => {
      await new Promise((painted) => requestAnimationFrame(() => requestAnimationFrame(painted)));
      await Promise.allSettled(
        document
          .getAnimations()
          .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
          .map(({ finished }) => finished),
      );
      return window.axe.run();
    });
    const grave = violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`));
    expect(grave).toEqual([]);
  }
}
