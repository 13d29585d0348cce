import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { button, openTab } from './support/controls.js';
import { expect, see, test } from './support/fixtures.js';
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

test('the session and a draft outlive the browser', async ({
  playwright,
  launchOptions,
  viewport,
  seed,
  server,
}) => {
  const profile = await mkdtemp(join(tmpdir(), 'rental-lease-browser-'));
  async function inBrowser(work) {
    const options = { ...launchOptions, viewport };
    const context = await playwright.chromium.launchPersistentContext(profile, options);
    await work(await newTab(context, server)).finally(() => context.close());
  }
  async function openForm(page) {
    await openTab(page, 'حسابي');
    await button(page, /بيانات السداد/)
      .last()
      .click();
  }
  try {
    await inBrowser(async (page) => {
      await signIn(page, await seed.landlord());
      await openForm(page);
      await page.getByLabel('اسم صاحب الحساب').fill('مؤسسة النخيل');
      await expect.poll(() => everythingKept(page, 'localStorage')).toContain('مؤسسة النخيل');
    });
    await inBrowser(async (page) => {
      await openForm(page);
      await expect(page.getByLabel('اسم صاحب الحساب')).toHaveValue('مؤسسة النخيل');
    });
  } finally {
    await rm(profile, { recursive: true, force: true });
  }
});

test('on a shared device nothing outlives the tab', async ({ openApp, seed, server }) => {
  const { tenant } = await seed.tenancy();
  const page = await openApp();
  await signIn(page, tenant, { shared: true });
  await expect.poll(() => everythingKept(page, 'sessionStorage')).toContain('/home');
  await page.reload();
  await expectSignedIn(page);

  const next = await newTab(page.context(), server);
  await page.close();
  await expectSignedOut(next);
  expect(await everythingKept(next, 'localStorage')).not.toMatch(
    new RegExp(`${tenant.user.id}|Token`),
  );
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
