import { addMonths, todayInRiyadh } from '../rules/dates.js';
import { button, openTab } from './support/controls.js';
import { expect, expectAccessible, see, test } from './support/fixtures.js';
import {
  approve,
  confirmationsOf,
  expectFigures,
  expectTotals,
  field,
  fillConfirmation,
  openReview,
  openSchedule,
  sendConfirmation,
  sheet,
} from './support/payments.js';

async function openOldestArrear(page) {
  await button(page, /^المبالغ المتأخرة/).click();
  await button(page, 'التفاصيل').first().click();
}

test('a part payment leaves the rest due, and both sides see so first', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord } = await seed.tenancy();
  const staysDue = /يبقى 10,000.00\sر.س مستحقًا/;
  const page = await openApp(tenant);
  await fillConfirmation(page, { amount: '5000' });
  await see(page, staysDue);
  await sendConfirmation(page);

  const landlordPage = await openApp(landlord);
  await openReview(landlordPage);
  await see(landlordPage, staysDue);
  await button(landlordPage, 'اعتماد').click();
  await see(landlordPage, /يُعفى المستأجر من 10,000.00/);
  await expectAccessible(landlordPage);
  await button(landlordPage, 'اعتماد وإبقاء الفرق مستحقًا').click();
  await see(landlordPage, 'لا إيصالات بانتظار المراجعة');

  await openSchedule(page);
  await expectTotals(page, '5,000.00', '55,000.00');
  await button(page, /الدفعة 1.*مسددة جزئيًا/).click();
  await expect(field(page, 'المبلغ المدفوع')).toHaveValue('10,000.00');
});

test('a waived difference shows on the schedule', async ({ openApp, seed }) => {
  const { tenant, landlord, installments } = await seed.tenancy();
  await seed.confirmation(tenant, installments[0], { amount: '14990' });
  const landlordPage = await openApp(landlord);
  await openReview(landlordPage);
  await approve(landlordPage, 'اعتماد مع الإعفاء من الفرق');
  await see(landlordPage, 'لا إيصالات بانتظار المراجعة');

  const page = await openApp(tenant);
  await openSchedule(page);
  await expectTotals(page, '14,990.00', '45,000.00');
  await expectFigures(page, { 'المبلغ المعفى': '10.00' });
});

test('a surplus covers later installments, and a reversal reopens them', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord } = await seed.tenancy();
  const covers = /يغطي أيضًا الدفعة 2 بالكامل.\s+يُحتسب 1,000.00\sر.س من الدفعة 3/;
  const page = await openApp(tenant);
  await fillConfirmation(page, { amount: '65000' });
  await see(page, /يغطي أيضًا الدفعات 2–4 بالكامل.\s+يبقى 5,000.00\sر.س رصيدًا/);
  await field(page, 'المبلغ المدفوع').fill('31000');
  await see(page, covers);
  await sendConfirmation(page);

  const landlordPage = await openApp(landlord);
  await openReview(landlordPage);
  await see(landlordPage, covers);
  await approve(landlordPage);
  await see(landlordPage, 'لا إيصالات بانتظار المراجعة');
  await openSchedule(page);
  await expectTotals(page, '31,000.00', '29,000.00');

  await landlordPage.getByRole('radio', { name: 'معتمد' }).click();
  await button(landlordPage, /سارة الحربي.*معتمد/).click();
  await button(landlordPage, 'إلغاء الاعتماد').click();
  await see(landlordPage, 'تعود الدفعات 1–3 مستحقة.');
  await field(landlordPage, 'سبب إلغاء الاعتماد').fill('أُرجعت الحوالة');
  await button(sheet(landlordPage), 'إلغاء الاعتماد').click();
  await see(landlordPage, 'ألغى المؤجر الاعتماد');
  await see(landlordPage, 'ملغى');
  await expectAccessible(landlordPage);

  await openSchedule(page);
  await expectTotals(page, '0.00', '60,000.00');
  await page.reload();
  await openTab(page, 'السداد');
  await button(page, /أُلغي اعتماده.*أُرجعت الحوالة/).click();
  await see(page, 'ألغى المؤجر الاعتماد');
});

test('the landlord records cash, then writes off the rest', async ({ openApp, seed }) => {
  const { landlord } = await seed.tenancy();
  const page = await openApp(landlord);
  await openOldestArrear(page);
  await button(page, 'تسجيل سداد').click();
  await field(page, 'المبلغ المدفوع').fill('12000');
  await button(page, 'تسجيل وإصدار السند').click();
  await see(page, 'اختر إبقاء الفرق مستحقًا أو الإعفاء منه.');
  await page.getByRole('radio', { name: 'يبقى مستحقًا' }).click();
  await expectAccessible(page);
  await button(page, 'تسجيل وإصدار السند').click();
  await expect(button(page, 'عرض السند')).toBeVisible();

  await button(page, 'رجوع').click();
  await expectFigures(page, { المستحق: '3,000.00' });
  await button(page, 'إعفاء من المتبقي').click();
  await field(page, 'سبب الإعفاء').fill('مقابل إصلاح المكيف');
  await button(page, /^إعفاء من 3,000.00/).click();
  await see(page, 'أعفى المؤجر من المتبقي');
  await expectAccessible(page);
  await button(page, 'جدول سداد الدفعات').click();
  await expectTotals(page, '12,000.00', '45,000.00');
  await expectFigures(page, { 'المبلغ المعفى': '3,000.00' });
});

test('an old lease is marked paid up to a date in one step', async ({ openApp, seed }) => {
  const startDate = addMonths(todayInRiyadh(), -7);
  const { landlord, installments } = await seed.tenancy({ startDate });
  const page = await openApp(landlord);
  await openOldestArrear(page);
  await button(page, 'جدول سداد الدفعات').click();
  await button(page, 'تسجيل السداد حتى تاريخ').click();
  await see(page, /الدفعات 1–3 بإجمالي 45,000.00/);
  await page.getByLabel('مسدد حتى').fill(installments[1].dueDate);
  await see(page, /الدفعات 1، 2 بإجمالي 30,000.00/);
  await expectAccessible(page);
  await button(page, 'تسجيل الدفعات').click();
  await expectTotals(page, '30,000.00', '30,000.00');
  expect(await confirmationsOf(landlord)).toMatchObject([
    { documentId: null },
    { documentId: null },
  ]);
});
