import { localPhone } from '../rules/phone.js';
import { button, openTab, visit } from './support/controls.js';
import { expect, see, test } from './support/fixtures.js';
import { CODE } from './support/seed.js';

const expectAt = (page, address) => expect(page).toHaveURL(new RegExp(`/app/${address}$`));

const atHome = (page) =>
  expect(page.getByRole('tab', { name: 'الرئيسية', selected: true })).toBeVisible();

test('Back, Forward and a reload follow the screens', async ({ openApp, seed }) => {
  const { tenant, lease } = await seed.tenancy();
  const page = await openApp(tenant);
  await expectAt(page, 'tenant/home');
  await openTab(page, 'العقود');
  await expectAt(page, 'tenant/leases');
  await button(page, /شقة 12/).click();
  await expectAt(page, `tenant/leases/${lease.id}`);

  await page.goBack();
  await expect(page.getByRole('tab', { name: 'العقود', selected: true })).toBeVisible();
  await page.goForward();
  await see(page, 'خالد العتيبي');
  await expect(page.getByRole('tab')).toHaveCount(0);

  await page.reload();
  await see(page, 'خالد العتيبي');
  await expectAt(page, `tenant/leases/${lease.id}`);
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'العقود', selected: true })).toBeVisible();
});

test('a link waits through sign-in and a reload, and has Home behind it', async ({
  openApp,
  seed,
}) => {
  const { tenant, lease } = await seed.tenancy();
  const page = await openApp();
  const address = `tenant/leases/${lease.id}/schedule`;
  await visit(page, address);
  await expect(page.getByLabel('رقم الجوال')).toBeVisible();
  await page.reload();
  await page.getByLabel('رقم الجوال').fill(localPhone(tenant.phone));
  await button(page, 'إرسال الرمز').click();
  await expect(page.getByLabel('الخانة 1 من الرمز')).toBeFocused();
  await page.keyboard.type(CODE);

  await see(page, /60,000\.00/);
  await expectAt(page, address);
  await button(page, 'رجوع').click();
  await atHome(page);
  await expectAt(page, 'tenant/home');
});

test('a link switches to a role that is held, and gives no other', async ({ openApp, seed }) => {
  const { tenant, landlord } = await seed.tenancy();
  const page = await openApp(tenant);
  await visit(page, 'landlord/units');
  await atHome(page);
  await expectAt(page, 'tenant/home');
  expect((await tenant.api.get('/me')).roles).toEqual(['tenant']);

  const user = await landlord.api.patch('/me', { activeRole: 'tenant' });
  const both = await openApp({ ...landlord, user });
  await visit(both, 'landlord/units');
  await expect(both.getByRole('tab', { name: 'الوحدات', selected: true })).toBeVisible();
});

test("a broken link opens Home, and another's record is refused", async ({ openApp, seed }) => {
  const { lease } = await seed.tenancy();
  const page = await openApp(await seed.tenant());
  await visit(page, 'tenant/no-such-screen');
  await atHome(page);
  await visit(page, `tenant/leases/${lease.id}`);
  await see(page, 'تعذّر تحميل البيانات');
});

test('on a wide window the app is a centred column, and so are its sheets', async ({
  openApp,
  seed,
}) => {
  const page = await openApp(await seed.landlord(), { viewport: { width: 1400, height: 800 } });
  await atHome(page);
  expect(await page.getByRole('tablist').boundingBox()).toMatchObject({ x: 400, width: 600 });

  await openTab(page, 'حسابي');
  await button(page, /تسجيل الخروج/).click();
  const sheetTop = button(page, 'إغلاق').locator('..');
  expect(await sheetTop.boundingBox()).toMatchObject({ x: 400, width: 600 });
});

test('a write in one tab shows in another that stays in view', async ({ openApp, seed }) => {
  const list = await openApp(await seed.landlord(), { lasting: true });
  await openTab(list, 'الوحدات');
  await see(list, 'لا توجد وحدات بعد');
  const form = await list.context().newPage();
  await form.goto(new URL('/app/landlord/unit-editor', list.url()).href);
  await form.getByLabel('اسم الوحدة').fill('محل 3');
  await form.getByLabel('المدينة').fill('أبها');
  await button(form, 'حفظ الوحدة').click();
  await see(list, /محل 3/);
});
