import { expect } from '@playwright/test';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** Makes the app poll now, as it does on coming back to the front. */
export async function returnToApp(page) {
  await expect
    .poll(() => page.evaluate(() => Object.keys({ ...localStorage, ...sessionStorage }).join()))
    .toContain('noticeMark');
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

/** Scrolls a paged list until it has loaded and drawn `row`. */
export async function scrollTo(page, row, step = 4000) {
  await page.mouse.move(195, 420);
  await expect(async () => {
    await page.mouse.wheel(0, step);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50], timeout: 45_000 });
}

/** Starts the app again at Home. A reload would stay on the screen in view. */
export const reopen = (page) => page.goto(new URL('/', page.url()).href);

/** Loads a screen by its address, such as `tenant/leases`. */
export const visit = (page, address) => page.goto(new URL(`/app/${address}`, page.url()).href);
