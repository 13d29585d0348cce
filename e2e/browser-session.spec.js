import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makePhoto } from '../backend/test/support/sample-files.js';
import { button, openTab, visit } from './support/controls.js';
import { attachFile, filesKept } from './support/files.js';
import { expect, see, test } from './support/fixtures.js';
import { AMOUNT, field, paymentsOf } from './support/payments.js';
import { CODE } from './support/seed.js';

const everythingKept = (page, area) =>
  page.evaluate((name) => JSON.stringify({ ...window[name] }), area);

const expectSignedIn = (page) => expect(page.getByRole('tab', { name: 'حسابي' })).toBeVisible();

const expectSignedOut = (page) => see(page, 'هذا جهاز مشترك');

async function signIn(page, { phone }, { shared } = {}) {
  if (shared) await page.getByRole('checkbox', { name: /هذا جهاز مشترك/ }).click();
  await page.getByLabel('رقم الجوال').fill(phone);
  await button(page, 'إرسال الرمز').click();
  await page.getByLabel('الخانة 1 من الرمز').fill(CODE);
  await expectSignedIn(page);
}

async function signOut(page) {
  await openTab(page, 'حسابي');
  await button(page, /تسجيل الخروج/).click();
  await button(page.getByRole('dialog'), 'تسجيل الخروج').click();
  await expectSignedOut(page);
}

async function newTab(context, server) {
  const tab = await context.newPage();
  await tab.goto(server.url);
  return tab;
}

/** As the browser's own Duplicate does, it starts with a copy of the tab's storage. */
async function duplicate(page) {
  const opened = page.waitForEvent('popup');
  await page.evaluate(() => void window.open(location.origin));
  return opened;
}

async function rename(page, name) {
  await openTab(page, 'حسابي');
  await button(page, 'تعديل الاسم').click();
  await page.getByLabel('الاسم الكامل').fill(name);
  await button(page, 'حفظ').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await see(page, name);
}

const openPaymentForm = (page, { installments }) =>
  visit(page, `tenant/installments/${installments[0].id}/confirm`);

async function startPayment(page, tenancy, area = 'localStorage') {
  await openPaymentForm(page, tenancy);
  await field(page, AMOUNT).fill('5000');
  await attachFile(page, await makePhoto());
  await expect.poll(() => everythingKept(page, area)).toMatch(/receiptPath\W+local-/);
}

test('the session, the cache and a draft with its photo outlive the browser', async ({
  playwright,
  launchOptions,
  viewport,
  seed,
  server,
}) => {
  const tenancy = await seed.tenancy();
  const profile = await mkdtemp(join(tmpdir(), 'rental-lease-browser-'));
  async function inBrowser(work) {
    const options = { ...launchOptions, viewport };
    const context = await playwright.chromium.launchPersistentContext(profile, options);
    await work(context).finally(() => context.close());
  }
  try {
    await inBrowser(async (context) => {
      const page = await newTab(context, server);
      await signIn(page, tenancy.tenant);
      await expect.poll(() => everythingKept(page, 'localStorage')).toContain('/home');
      await startPayment(page, tenancy);
    });
    await inBrowser(async (context) => {
      await context.route(`${server.url}/home?*`, () => {});
      const page = await newTab(context, server);
      await see(page, /15,000.00/);
      await context.unrouteAll();
      await openPaymentForm(page, tenancy);
      await expect(field(page, AMOUNT)).toHaveValue(/^5,?000/);
      await button(page, 'إرسال للمراجعة').click();
      await see(page, 'بانتظار مراجعة المؤجر');
    });
  } finally {
    await rm(profile, { recursive: true, force: true });
  }
  expect(await paymentsOf(tenancy.landlord)).toMatchObject([
    { amount: '5000.00', receiptPath: expect.any(String) },
  ]);
});

test("a sign-out takes a draft's photo out of the browser", async ({ openApp, seed }) => {
  const tenancy = await seed.tenancy();
  const page = await openApp(tenancy.tenant);
  await startPayment(page, tenancy);
  expect(await filesKept(page)).toBe(1);
  await visit(page, 'tenant/profile');
  await signOut(page);
  await expect.poll(() => filesKept(page)).toBe(0);
});

test('on a shared device nothing outlives the tab', async ({ openApp, seed, server }) => {
  const tenancy = await seed.tenancy();
  const page = await openApp();
  await signIn(page, tenancy.tenant, { shared: true });
  await expect.poll(() => everythingKept(page, 'sessionStorage')).toContain('/home');
  await startPayment(page, tenancy, 'sessionStorage');

  const next = await newTab(page.context(), server);
  await page.close();
  await expectSignedOut(next);
  expect(await everythingKept(next, 'localStorage')).not.toMatch(
    new RegExp(`${tenancy.tenant.user.id}|Token`),
  );
  expect(await filesKept(next)).toBe(0);
});

test('a page that slept through a sign-out is signed out when Back wakes it', async ({
  openApp,
  seed,
}) => {
  const page = await openApp();
  await signIn(page, await seed.tenant());
  // A driven browser keeps no page for Back, so this gives the page what a woken one gets.
  await page.evaluate(() => {
    for (const key of ['tokens', 'user']) localStorage.removeItem(key);
    dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true }));
  });
  await expectSignedOut(page);
});

test('a tab that 0.1.1 signed in stays signed in, and keeps to itself', async ({
  openApp,
  seed,
}) => {
  const { user, tokens } = await seed.tenant();
  const { payTo, ...storedUser } = user;
  const page = await openApp({ user: storedUser, tokens }, { lasting: false });
  await rename(page, 'سارة الغامدي');
  expect(await everythingKept(page, 'localStorage')).not.toContain(user.id);
  await signOut(page);
  await expect.poll(() => everythingKept(page, 'sessionStorage')).not.toContain(user.id);
});

test('a sign-in reaches a tab that was waiting for one', async ({ openApp, seed, server }) => {
  const first = await openApp();
  const second = await newTab(first.context(), server);
  await expectSignedOut(second);
  await signIn(first, await seed.tenant());
  await expectSignedIn(second);
});

for (const shared of [false, true]) {
  test(`two tabs ${shared ? 'of a shared device ' : ''}keep each other's session, and sign out together`, async ({
    openApp,
    seed,
    server,
  }) => {
    const tenant = await seed.tenant();
    const first = await openApp();
    await signIn(first, tenant, { shared });
    const second = await duplicate(first);
    await expectSignedIn(second);

    // Each turn needs a refresh, and a token that was replaced twice ends its session when used.
    for (const [turn, tab] of [first, first, second, first].entries()) {
      await server.db.deleteFrom('tokens').where('kind', '=', 'access').execute();
      await rename(tab, `سارة ${turn}`);
    }

    await signOut(second);
    await expectSignedOut(first);
    for (const area of ['localStorage', 'sessionStorage'])
      await expect.poll(() => everythingKept(first, area)).not.toContain(tenant.user.id);
  });
}

test("a sign-out on a shared device leaves another person's tab alone", async ({
  openApp,
  seed,
  server,
}) => {
  const first = await openApp();
  await signIn(first, await seed.tenant(), { shared: true });
  const second = await newTab(first.context(), server);
  await signIn(second, await seed.landlord());
  await signOut(first);
  await rename(second, 'خالد القحطاني');
});
