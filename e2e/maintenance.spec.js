import { makePhoto } from '../backend/test/support/sample-files.js';
import { todayInRiyadh } from '../rules/dates.js';
import { termEnd } from '../rules/schedule.js';
import { button, choose, openTab, returnToApp, scrollTo } from './support/controls.js';
import { attachFile } from './support/files.js';
import { expect, expectAccessible, shown, test } from './support/fixtures.js';
import { FAULT, openRequest } from './support/requests.js';
import { newPhone } from './support/seed.js';

async function openAsTenant(openApp, tenant) {
  const page = await openApp(tenant);
  await openTab(page, 'الصيانة');
  await button(page, new RegExp(FAULT)).click();
  return page;
}

async function openAsLandlord(openApp, landlord) {
  const page = await openApp(landlord);
  await button(page, /طلبات الصيانة/)
    .first()
    .click();
  await expect(button(page, new RegExp(FAULT))).toBeVisible();
  await expectAccessible(page);
  await button(page, new RegExp(FAULT)).click();
  return page;
}

async function move(page, name, answer = 'تأكيد') {
  await button(page, name).click();
  await button(page, answer).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function comment(page, text) {
  await button(page, 'إضافة تعليق').click();
  await page.getByLabel('نص التعليق').fill(text);
  await button(page, 'إرسال التعليق').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('acceptance check 9: maintenance flow', async ({ openApp, seed }) => {
  const { tenant, landlord } = await seed.tenancy();
  const page = await openApp(tenant);
  await openTab(page, 'الصيانة');
  await expect(shown(page, 'لا توجد طلبات صيانة')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'طلب صيانة جديد').click();
  await choose(page, 'سباكة');
  await page.getByLabel('وصف العطل').fill('تسرّب');
  await button(page, 'إرسال الطلب').click();
  await expect(page.getByRole('alert').filter({ hasText: '10' })).toBeVisible();
  await page.getByLabel('وصف العطل').fill(FAULT);
  const photos = await Promise.all([1, 2, 3, 4, 5, 6].map((seed) => makePhoto({ seed })));
  await attachFile(page, photos, { from: 'library' });
  await expect(button(page, /^إزالة/)).toHaveCount(5);
  await expect(page.getByRole('alert').filter({ hasText: '5' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'إرسال الطلب').click();
  await expect(button(page, /^فتح صورة/)).toHaveCount(5);
  await expectAccessible(page);

  const owner = await openAsLandlord(openApp, landlord);
  await expect(button(owner, /^فتح صورة/)).toHaveCount(5);
  await move(owner, 'بدء التنفيذ');

  // Nothing is touched here: the poll brings the notice and the new status.
  await expect(shown(page, /تحديث حالة طلب الصيانة/)).toBeVisible({ timeout: 45_000 });
  await expect(shown(page, 'بدأ التنفيذ')).toBeVisible();
  await expect(button(page, 'إلغاء الطلب')).toHaveCount(0);
});

test('a request is resolved, reopened and closed, with comments', async ({ openApp, seed }) => {
  const tenancy = await seed.tenancy();
  await openRequest(tenancy);
  const tenant = await openAsTenant(openApp, tenancy.tenant);
  const owner = await openAsLandlord(openApp, tenancy.landlord);

  await comment(owner, 'سيصل الفني غدًا <b>صباحًا</b>');
  await move(owner, 'بدء التنفيذ');
  await move(owner, 'تم الإصلاح');
  await returnToApp(tenant);
  await expect(shown(tenant, 'سيصل الفني غدًا <b>صباحًا</b>')).toBeVisible();
  await comment(tenant, 'عاد التسرّب');
  await move(tenant, 'إعادة فتح الطلب');

  await returnToApp(owner);
  await expect(shown(owner, 'عاد التسرّب')).toBeVisible();
  await move(owner, 'بدء التنفيذ');
  await move(owner, 'تم الإصلاح');
  await returnToApp(tenant);
  await move(tenant, 'إغلاق الطلب');
  await expect(tenant.getByRole('listitem')).toContainText([
    'أُرسل الطلب',
    'بدأ التنفيذ',
    'اكتمل الإصلاح',
    'أُعيد فتح الطلب',
    'بدأ التنفيذ',
    'اكتمل الإصلاح',
    'أُغلق الطلب',
  ]);
  await expect(button(tenant, /إعادة فتح|إغلاق الطلب|إلغاء الطلب/)).toHaveCount(0);
});

test("the tenant cancels, and the landlord's late move gets the server's message", async ({
  openApp,
  seed,
}) => {
  const tenancy = await seed.tenancy();
  await openRequest(tenancy);
  const owner = await openAsLandlord(openApp, tenancy.landlord);
  // Or a poll could take the button away first.
  await owner.route('**/notifications*', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await button(owner, 'بدء التنفيذ').click();
  await expectAccessible(owner);
  await move(await openAsTenant(openApp, tenancy.tenant), 'إلغاء الطلب', 'نعم، إلغاء الطلب');

  await button(owner, 'تأكيد').click();
  await expect(shown(owner, 'حالة الطلب الحالية لا تسمح بهذا الإجراء.')).toBeVisible();
  await expect(shown(owner, 'أُلغي الطلب')).toBeVisible();
  await expect(button(owner, 'بدء التنفيذ')).toHaveCount(0);
});

test('comments keep a draft and page to the last row', async ({ openApp, seed }) => {
  const tenancy = await seed.tenancy();
  const { id } = await openRequest(tenancy);
  for (let number = 1; number <= 55; number += 1) {
    await tenancy.landlord.api.post(`/requests/${id}/comments`, { body: `ملاحظة ${number}` });
  }
  const page = await openAsTenant(openApp, tenancy.tenant);
  await button(page, 'إضافة تعليق').click();
  await page.getByLabel('نص التعليق').fill('متى يصل الفني؟');
  await expectAccessible(page);
  await button(page, 'إغلاق').click();
  await button(page, 'إضافة تعليق').click();
  await expect(page.getByLabel('نص التعليق')).toHaveValue('متى يصل الفني؟');
  await button(page, 'إرسال التعليق').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await scrollTo(page, shown(page, 'متى يصل الفني؟'));
  await expect(shown(page, 'ملاحظة 55')).toBeVisible();
});

test('a tenant without a lease is told why no request can be sent', async ({ openApp, seed }) => {
  const page = await openApp(await seed.tenant());
  await openTab(page, 'الصيانة');
  await button(page, 'طلب صيانة جديد').click();
  await expect(shown(page, 'لا توجد وحدة تقبل طلبات الصيانة')).toBeVisible();
});

test("a comment's notice opens on that comment, however long the thread", async ({
  openApp,
  seed,
}) => {
  const tenancy = await seed.tenancy();
  const { id } = await openRequest(tenancy);
  for (let number = 1; number <= 55; number += 1) {
    await tenancy.landlord.api.post(`/requests/${id}/comments`, { body: `ملاحظة ${number}` });
  }
  const page = await openApp(tenancy.tenant);
  await button(page, /^الإشعارات/).click();
  await button(page, /تعليق جديد/)
    .first()
    .click();
  await expect(shown(page, 'ملاحظة 55').first()).toBeInViewport();
  await expect(button(page, 'رد')).toBeInViewport();
  await expectAccessible(page);
});

test('a deleted tenant is named as such, and nothing claims to reach them', async ({
  openApp,
  seed,
}) => {
  const tenancy = await seed.tenancy();
  await openRequest(tenancy);
  await tenancy.tenant.api.delete('/me');
  const page = await openAsLandlord(openApp, tenancy.landlord);
  await expect(shown(page, 'حساب محذوف')).toBeVisible();
  await expect(button(page, /^(إضافة تعليق|اتصال)/)).toHaveCount(0);
  await button(page, 'بدء التنفيذ').click();
  await expect(page.getByRole('dialog')).toContainText('حذف المستأجر حسابه، فلن يصله شيء');
  await expect(page.getByRole('dialog')).not.toContainText('سنبلغ');
});

test('a new request offers no unit that is now rented to someone else', async ({
  openApp,
  seed,
}) => {
  const { landlord, tenant, unit } = await seed.tenancy({ startDate: '2020-01-01' });
  const startDate = todayInRiyadh();
  const terms = { startDate, endDate: termEnd(startDate, 12), rentAmount: '60000' };
  const lease = (unitId, tenantPhone) =>
    landlord.api.post('/leases', { ...terms, frequency: 'annual', unitId, tenantPhone });
  await lease(unit.id, newPhone());
  await lease((await seed.unit(landlord, { name: 'فيلا 3' })).id, tenant.phone);

  const page = await openApp(tenant);
  await button(page, 'طلب صيانة').click();
  await expect(page.getByRole('radio', { name: /فيلا 3/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: /شقة 12/ })).toHaveCount(0);
});
