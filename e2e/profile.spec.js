import { button, openTab } from './support/controls.js';
import { expect, expectAccessible, shown, test } from './support/fixtures.js';
import { FAULT } from './support/requests.js';
import { CODE } from './support/seed.js';

test('the direction follows the language, also after a reload', async ({ openApp, seed }) => {
  const page = await openApp(await seed.tenant());
  const homeIsOnTheRight = async (name) =>
    (await page.getByRole('tab', { name }).boundingBox()).x > 195;
  await openTab(page, 'حسابي');
  expect(await homeIsOnTheRight('الرئيسية')).toBe(true);
  await expectAccessible(page);

  await button(page, /اللغة/).click();
  await expect(button(page, /Delete account/)).toBeVisible();
  expect(await homeIsOnTheRight('Home')).toBe(false);
  await page.reload();
  expect(await homeIsOnTheRight('Home')).toBe(false);
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
});

test('the days before a reminder are checked and saved', async ({ openApp, seed }) => {
  const tenant = await seed.tenant();
  const page = await openApp(tenant);
  await openTab(page, 'حسابي');
  await button(page, /التذكير بالدفعات/).click();
  await page.getByLabel('عدد الأيام قبل الاستحقاق').fill('31');
  await button(page, 'حفظ').click();
  await expect(page.getByRole('alert')).toContainText('30');
  await expectAccessible(page);
  await page.getByLabel('عدد الأيام قبل الاستحقاق').fill('٠');
  await button(page, 'حفظ').click();
  await expect(shown(page, 'في يوم الاستحقاق')).toBeVisible();
  expect((await tenant.api.get('/me')).remindDaysBefore).toBe(0);
});

test('a double tap on Switch to Tenant switches once, and does nothing else', async ({
  openApp,
  seed,
}) => {
  const { tenant } = await seed.tenancy();
  for (const gap of [120, 300]) {
    const user = await tenant.api.patch('/me', { activeRole: 'landlord' });
    const page = await openApp({ ...tenant, user });
    const writes = [];
    page.on(
      'request',
      (request) => request.method() !== 'GET' && writes.push(request.postDataJSON()),
    );
    await openTab(page, 'حسابي');
    await button(page, /التبديل إلى المستأجر/).click();
    await page.waitForTimeout(gap);
    await page.mouse.down();
    await page.mouse.up();
    await expect(page).toHaveURL(/\/app\/tenant\//);
    await expect.poll(async () => (await tenant.api.get('/me')).activeRole).toBe('tenant');
    expect(writes).toEqual([{ activeRole: 'tenant' }]);
  }
});

test('a toast does not outlive the sign-out', async ({ openApp, seed }) => {
  const page = await openApp(await seed.tenant());
  await openTab(page, 'حسابي');
  // Long timers never fire, so the toast can't just have run out.
  await page.evaluate(() => {
    const start = window.setTimeout;
    window.setTimeout = (run, delay, ...rest) => (delay >= 2000 ? 0 : start(run, delay, ...rest));
  });
  await button(page, 'تعديل الاسم').click();
  await page.getByLabel('الاسم الكامل').fill('سارة الغامدي');
  await button(page, 'حفظ').click();
  await button(page, /تسجيل الخروج/).click();
  await expect(page.getByText('تم الحفظ').first()).toBeAttached();
  await button(page.getByRole('dialog'), 'تسجيل الخروج').click();
  await expect(page.getByLabel('رقم الجوال')).toBeVisible();
  await expect(page.getByText('تم الحفظ')).toHaveCount(0);
});

test('Delete account is blocked by an active lease, and then done', async ({ openApp, seed }) => {
  const { landlord, tenant, lease } = await seed.tenancy();
  const page = await openApp(landlord);
  await openTab(page, 'حسابي');
  await button(page, /حذف الحساب/).click();
  await expect(shown(page, /تبقى لدى الطرف الآخر/)).toBeVisible();
  await button(page, 'حذف نهائي').click();
  await expect(shown(page, /لا يمكن حذف الحساب ولديك وحدات بعقود سارية/)).toBeVisible();
  await expectAccessible(page);

  await landlord.api.patch(`/leases/${lease.id}`, { status: 'terminated' });
  await button(page, 'حذف نهائي').click();
  await expect(page.getByLabel('رقم الجوال')).toBeVisible();
  await expect(shown(page, 'تم حذف حسابك')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify([localStorage, sessionStorage])))
    .not.toContain(landlord.user.id);
  expect((await tenant.api.get(`/leases/${lease.id}`)).landlordName).toBeNull();
});

test('an expired session returns to Phone sign-in and keeps the draft', async ({
  openApp,
  seed,
}) => {
  const { tenant } = await seed.tenancy();
  const page = await openApp(tenant);
  async function openForm() {
    await openTab(page, 'الصيانة');
    await button(page, 'طلب صيانة جديد').click();
  }
  await openForm();
  await page.getByLabel('وصف العطل').fill(FAULT);
  await tenant.api.post('/auth/sign-out', {});
  await page.reload();
  await expect(shown(page, /انتهت جلستك/)).toBeVisible();

  await page.getByLabel('رقم الجوال').fill(tenant.phone);
  await button(page, 'إرسال الرمز').click();
  await page.getByLabel('الخانة 1 من الرمز').fill(CODE);
  await openForm();
  await expect(page.getByLabel('وصف العطل')).toHaveValue(FAULT);
});
