import { addDays, todayInRiyadh } from '../rules/dates.js';
import { button, choose, openTab, returnToApp } from './support/controls.js';
import { expect, expectAccessible, see, shown, test } from './support/fixtures.js';
import { FAULT, openRequest } from './support/requests.js';

const daysAgo = (days) => addDays(todayInRiyadh(), -days);
const rows = (page) => button(page, /الدفعة \d/);
const back = (page) => button(page, 'رجوع').click();

test('acceptance 8: due yesterday is counted on Home, beside the upcoming one', async ({
  openApp,
  seed,
}) => {
  const page = await openApp((await seed.tenancy()).tenant);
  await expect(button(page, /أقدم دفعة متأخرة.*متأخرة يومًا واحدًا.*الدفعة 1.*هـ/)).toBeVisible();
  await expect(button(page, /الدفعة التالية.*الدفعة 2/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /^دفعة متأخرة: 1/).click();
  await see(page, 'الدفعات المتأخرة');
  await expect(rows(page)).toHaveCount(1);
  await expectAccessible(page);
  await back(page);

  await page.context().setOffline(true);
  await expect(button(page, 'تأكيد السداد')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'تأكيد السداد').click();
  await expect(button(page, 'إرسال للمراجعة')).toBeVisible();
});

test('a payment is rejected on Home, sent again, and seen', async ({ openApp, seed }) => {
  const { tenant, landlord, installments } = await seed.tenancy();
  const first = await seed.confirmation(tenant, installments[0]);
  const rejectReason = 'التاريخ لا يطابق الإيصال';
  await landlord.api.patch(`/confirmations/${first.id}`, { status: 'rejected', rejectReason });

  const page = await openApp(tenant);
  await expect(button(page, new RegExp(`تم رفض السداد.*${rejectReason}`))).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'إعادة الإرسال').click();
  await button(page, 'إرسال للمراجعة').click();
  await button(page, 'تم').click();
  await expect(button(page, /سداد قيد المراجعة.*أُرسل إلى المؤجر/)).toBeVisible();
  await expect(shown(page, rejectReason)).toHaveCount(0);

  const [second] = (await landlord.api.get('/confirmations?status=under_review')).items;
  await landlord.api.post(`/confirmations/${second.id}/seen`, {});
  await returnToApp(page);
  await button(page, /سداد قيد المراجعة.*اطّلع عليه المؤجر/).click();
  await see(page, 'تفاصيل السداد');
});

test('the open requests are shown whatever filter Maintenance was left on', async ({
  openApp,
  seed,
}) => {
  const tenancy = await seed.tenancy();
  await openRequest(tenancy);
  const { id } = await openRequest(tenancy);
  await tenancy.tenant.api.patch(`/requests/${id}`, { status: 'cancelled' });
  const page = await openApp(tenancy.tenant);
  await openTab(page, 'الصيانة');
  await choose(page, 'مغلق');
  await openTab(page, 'الرئيسية');
  await button(page, 'طلب مفتوح: 1').click();
  await expect(button(page, new RegExp(FAULT))).toHaveText([/مفتوح/]);
});

test("a landlord's Home takes two requests, and each figure opens its rows", async ({
  openApp,
  seed,
}) => {
  const tenancy = await seed.tenancy({ startDate: daysAgo(320), frequency: 'monthly' });
  const { tenant, landlord, installments } = tenancy;
  const paid = await seed.confirmation(tenant, installments[0]);
  await landlord.api.patch(`/confirmations/${paid.id}`, { status: 'approved' });
  await openRequest(tenancy);

  const page = await openApp(landlord);
  await see(page, 'آخر النشاطات');
  await page.waitForLoadState('networkidle');
  const calls = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ initiatorType }) => initiatorType === 'xmlhttprequest')
      .map(({ name }) => new URL(name).pathname),
  );
  expect(calls.sort()).toEqual(['/home', '/notifications']);
  await expectAccessible(page);

  await button(page, /المحصّل هذا الشهر.*5,000\.00/).click();
  await expect(button(page, /5,000\.00/)).toHaveCount(1);
  await back(page);
  await button(page, /يستحق خلال 30 يومًا.*5,000\.00/).click();
  await expect(rows(page)).toHaveText([/الدفعة 12/]);
  await back(page);
  await button(page, /العقود التي تنتهي خلال 60 يومًا.*1/).click();
  await expect(button(page, /شقة 12/)).toHaveCount(1);
  await back(page);
  await button(page, /صيانة \(سباكة\)/).click();
  await see(page, FAULT);
});

test('a new landlord is led through the first steps', async ({ openApp, seed }) => {
  const landlord = await seed.landlord();
  await seed.unit(landlord);
  const page = await openApp(landlord);
  await see(page, 'أضف وحدتك الأولى');
  await expect(button(page, /أضف وحدتك الأولى/)).toHaveCount(0);
  await expect(button(page, /أنشئ عقدها/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /أضف بيانات السداد/).click();
  await expect(page.getByRole('textbox', { name: /الآيبان/ })).toBeVisible();
});
