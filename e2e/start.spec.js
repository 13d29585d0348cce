import { button, openTab, visit } from './support/controls.js';
import { expect, see, test } from './support/fixtures.js';

const SIGNED_IN_PART = /\/signedInPart-\w+\.js$/;

test('sign-in shows without the rest of the app', async ({ page, server }) => {
  await page.route(SIGNED_IN_PART, (route) => route.abort());
  const failed = page.waitForEvent('requestfailed', (sent) => SIGNED_IN_PART.test(sent.url()));
  await page.goto(server.url);
  await failed;
  await page.getByRole('textbox').fill('0501234567');
  await page.keyboard.press('Enter');
  await expect(button(page, 'رجوع')).toBeVisible();
});

test('Retry fetches the rest of the app, and then no screen needs the network', async ({
  openApp,
  seed,
}) => {
  const landlord = await seed.landlord();
  const page = await openApp(landlord);
  await page.route(SIGNED_IN_PART, (route) => route.abort());
  await page.reload();
  await expect(button(page, 'إعادة المحاولة')).toBeVisible();

  await page.unroute(SIGNED_IN_PART);
  await button(page, 'إعادة المحاولة').click();
  await see(page, 'إجراءات سريعة');
  await page.context().setOffline(true);
  await openTab(page, 'حسابي');
  await see(page, 'تسجيل الخروج');
});

async function afterOneVisit(openApp, seed) {
  const page = await openApp(await seed.landlord(), { serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain('overdueAmount');
  return page;
}

const keptPaths = (page) =>
  page.evaluate(async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return kept.flat().map(({ url }) => new URL(url).pathname);
  });

test('after one visit the app starts offline, and only its own files are kept', async ({
  openApp,
  seed,
}) => {
  const page = await afterOneVisit(openApp, seed);
  await page.reload();
  await see(page, 'إجراءات سريعة');
  expect((await keptPaths(page)).filter((path) => !/\.(js|woff2)$/.test(path))).toEqual(['/']);

  await page.context().setOffline(true);
  await page.reload();
  await see(page, 'إجراءات سريعة');
  await visit(page, 'landlord/profile');
  await see(page, 'تسجيل الخروج');
});

test("a kept page of an earlier version gives way to the server's", async ({ openApp, seed }) => {
  const page = await afterOneVisit(openApp, seed);
  await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    await cache.put('/', new Response('Earlier', { headers: { 'content-type': 'text/html' } }));
    location.assign('/app/landlord/profile');
  });
  await see(page, 'تسجيل الخروج');
});
