import { button, openTab, scrollTo } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('a list draws its later rows in a browser that is never idle', async ({ openApp, seed }) => {
  const landlord = await seed.landlord();
  await seed.unit(landlord, { name: 'الملحق' });
  for (let count = 0; count < 20; count += 1) await seed.unit(landlord);
  const page = await openApp(landlord);
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.reload();

  await openTab(page, 'الوحدات');
  const oldest = button(page, /^الملحق/);
  await scrollTo(page, oldest);
  await expect(oldest).toBeInViewport();
});
