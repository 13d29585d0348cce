import { addMonths, todayInRiyadh } from '../rules/dates.js';
import { button, choose, visit } from './support/controls.js';
import { expect, expectAccessible, see, shown, test } from './support/fixtures.js';
import {
  AMOUNT,
  approve,
  paymentsOf,
  expectFigures,
  expectTotals,
  field,
  fillConfirmation,
  openReview,
  openSchedule,
  sendConfirmation,
} from './support/payments.js';

test('a part payment leaves the rest due, and both sides see so first', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord, lease } = await seed.tenancy();
  const staysDue = /يبقى 10,000.00\sر.س مستحقًا/;
  const page = await openApp(tenant);
  await fillConfirmation(page, { amount: '5000' });
  await see(page, staysDue);
  await sendConfirmation(page);

  const landlordPage = await openApp(landlord);
  await openReview(landlordPage);
  await see(landlordPage, /^ناقص 10,000.00/);
  await button(landlordPage, 'اعتماد').click();
  await see(landlordPage, staysDue);
  await see(landlordPage, /يُعفى المستأجر من 10,000.00/);
  await expectAccessible(landlordPage);
  await button(landlordPage, 'اعتماد وإبقاء الفرق مستحقًا').click();
  await see(landlordPage, 'لا إيصالات بانتظار المراجعة');

  await openSchedule(page, lease);
  await expectTotals(page, '5,000.00', '55,000.00');
  await button(page, /الدفعة 1.*مسددة جزئيًا/).click();
  await expect(field(page, AMOUNT)).toHaveValue('10,000.00');
});

test('a waived difference shows on the schedule', async ({ openApp, seed }) => {
  const { tenant, landlord, installments, lease } = await seed.tenancy();
  await seed.confirmation(tenant, installments[0], { amount: '14990' });
  const landlordPage = await openApp(landlord);
  await openReview(landlordPage);
  await approve(landlordPage, 'اعتماد مع الإعفاء من الفرق');
  await see(landlordPage, 'لا إيصالات بانتظار المراجعة');

  const page = await openApp(tenant);
  await openSchedule(page, lease);
  await expectTotals(page, '14,990.00', '45,000.00');
  await expectFigures(page, { 'مبلغ الإعفاء': '10.00' });
});

test('a surplus covers later installments, and a reversal reopens them', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord, lease } = await seed.tenancy();
  const covers = /تُسدَّد أيضًا الدفعة 2 بالكامل.\s+يُحتسب 1,000.00\sر.س على الدفعة 3/;
  const page = await openApp(tenant);
  await fillConfirmation(page, { amount: '65000' });
  await see(page, /تُسدَّد أيضًا الدفعات من 2 إلى 4 بالكامل.\s+يبقى 5,000.00\sر.س رصيدًا لك/);
  await field(page, AMOUNT).fill('31000');
  await see(page, covers);
  await sendConfirmation(page);

  const landlordPage = await openApp(landlord);
  await openReview(landlordPage);
  await button(landlordPage, 'اعتماد').click();
  await see(landlordPage, covers);
  await button(landlordPage, 'تأكيد الاعتماد').click();
  await see(landlordPage, 'لا إيصالات بانتظار المراجعة');
  await openSchedule(page, lease);
  await expectTotals(page, '31,000.00', '29,000.00');

  await landlordPage.getByRole('radio', { name: 'معتمد' }).click();
  await button(landlordPage, /سارة الحربي.*معتمد/).click();
  await button(landlordPage, 'إلغاء الاعتماد').click();
  await see(landlordPage, 'تعود الدفعات من 1 إلى 3 ضمن المستحق.');
  await field(landlordPage, 'سبب إلغاء الاعتماد').fill('أُرجعت الحوالة');
  await button(landlordPage, 'نعم، إلغاء الاعتماد').click();
  await see(landlordPage, 'تم إلغاء اعتماد السداد');
  await see(landlordPage, 'ملغى');
  await expectAccessible(landlordPage);

  await openSchedule(page, lease);
  await expectTotals(page, '0.00', '60,000.00');
  await visit(page, 'tenant/pay');
  await button(page, /أُرجعت الحوالة.*أُلغي اعتماده/).click();
  await see(page, 'ألغى المؤجر اعتماد السداد');
});

test('the landlord records cash, then writes off the rest', async ({ openApp, seed }) => {
  const { landlord, lease } = await seed.tenancy();
  const page = await openApp(landlord);
  await openSchedule(page, lease, 'landlord');
  await button(page, /^الدفعة 1/).click();
  await button(page, 'تسجيل سداد').click();
  await field(page, AMOUNT).fill('12000');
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
  await see(page, 'تم الإعفاء من المتبقي');
  await expectAccessible(page);
  await button(page, 'جدول سداد الدفعات').click();
  await expectTotals(page, '12,000.00', '45,000.00');
  await expectFigures(page, { 'مبلغ الإعفاء': '3,000.00' });
});

test('paid up to a date starts with no date, and records only what it showed', async ({
  openApp,
  seed,
}) => {
  const startDate = addMonths(todayInRiyadh(), -7);
  const { tenant, landlord, lease, installments } = await seed.tenancy({ startDate });
  const waiting = await seed.confirmation(tenant, installments[1]);
  const page = await openApp(landlord);
  await openSchedule(page, lease, 'landlord');
  await button(page, 'تسجيل السداد حتى تاريخ').click();
  await see(page, 'اختر التاريخ لترى ما سيُسجَّل.');
  await expect(button(page, 'تسجيل الدفعات')).toBeDisabled();
  await page.getByLabel('مسدد حتى').fill(installments[1].dueDate);
  await see(page, /الدفعة 1 ضمن المسدد، بإجمالي 15,000.00/);
  await expectAccessible(page);

  await page.route(
    '**/paid-through',
    async (route) => {
      await tenant.api.patch(`/confirmations/${waiting.id}`, { status: 'withdrawn' });
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, 'تسجيل الدفعات').click();
  await see(page, /الدفعتان 1 و2 ضمن المسدد، بإجمالي 30,000.00/);
  expect(await paymentsOf(landlord)).toMatchObject([{ status: 'withdrawn' }]);

  await button(page, 'تسجيل الدفعات').click();
  await expectTotals(page, '30,000.00', '30,000.00');
  expect(await paymentsOf(landlord)).toMatchObject([
    { documentId: null },
    { documentId: null },
    {},
  ]);
});

test('an approval corrects the amount and the date, and both sides see both', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord, installments } = await seed.tenancy();
  const { id } = await seed.confirmation(tenant, installments[0], { amount: '13000' });
  const page = await openApp(landlord);
  await openReview(page);
  await button(page, 'اعتماد').click();
  await button(page, 'تصحيح المبلغ أو التاريخ').click();
  await field(page, 'المبلغ كما في البنك').fill('');
  await button(page, 'تأكيد الاعتماد').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await field(page, 'المبلغ كما في البنك').fill('١٢٬٠٠٠');
  await page.getByLabel('التاريخ كما في البنك').fill(installments[0].dueDate);
  await see(page, /^اعتماد 12,000.00/);
  await see(page, /يبقى 3,000.00/);
  await expectAccessible(page);
  await button(page, 'اعتماد وإبقاء الفرق مستحقًا').click();
  await see(page, /تم اعتماد سداد 12,000.00/);
  expect(await paymentsOf(tenant)).toMatchObject([
    { amount: '12000.00', claimedAmount: '13000.00', paidOn: installments[0].dueDate },
  ]);

  const tenantPage = await openApp(tenant);
  await visit(tenantPage, `tenant/payments/${id}`);
  await see(tenantPage, /المبلغ المعتمد 12,000.00.*والمذكور في التأكيد 13,000.00/);
  await button(tenantPage, /^الدفعة 1.*12,000.00.*سداد جزئي/).click();
  await expectFigures(tenantPage, { المستحق: '3,000.00' });
});

test('a correction says what it takes off a later installment', async ({ openApp, seed }) => {
  const { tenant, landlord, installments } = await seed.tenancy();
  await seed.confirmation(landlord, installments[0], { amount: '16000', receiptPath: '' });
  await seed.confirmation(tenant, installments[1]);
  const page = await openApp(landlord);
  await openReview(page);
  await button(page, 'اعتماد').click();
  await button(page, 'تصحيح المبلغ أو التاريخ').click();
  await field(page, 'المبلغ كما في البنك').fill('14000');
  await see(page, /يعود 1,000.00.*مستحقًا من الدفعة 3/);
  await button(page, 'تأكيد الاعتماد').click();
  await see(page, /تم اعتماد سداد 14,000.00/);
});

test("a reversed payment's waiver is no longer shown", async ({ openApp, seed }) => {
  const { tenant, landlord, installments } = await seed.tenancy();
  const { id } = await seed.confirmation(tenant, installments[0], { amount: '14990' });
  await landlord.api.patch(`/confirmations/${id}`, { status: 'approved', shortfall: 'waive' });
  const page = await openApp(landlord);
  await visit(page, `landlord/payments/${id}`);
  await see(page, 'مبلغ الإعفاء');
  await button(page, 'إلغاء الاعتماد').click();
  await field(page, 'سبب إلغاء الاعتماد').fill('أُرجعت الحوالة');
  await button(page, 'نعم، إلغاء الاعتماد').click();
  await see(page, 'تم إلغاء اعتماد السداد');
  await expect(shown(page, 'مبلغ الإعفاء')).toHaveCount(0);
});

test("a cheque's number is kept, and a far-off date is questioned", async ({ openApp, seed }) => {
  const { landlord, installments } = await seed.tenancy();
  const page = await openApp(landlord);
  await visit(page, `landlord/installments/${installments[0].id}/record`);
  await page.getByLabel('تاريخ السداد').fill(addMonths(todayInRiyadh(), -24));
  await see(page, 'تاريخ السداد قديم');
  await page.getByLabel('تاريخ السداد').fill(todayInRiyadh());
  await expect(shown(page, 'تاريخ السداد قديم')).toHaveCount(0);
  await choose(page, 'شيك');
  await field(page, 'رقم الشيك').fill('004512');
  await button(page, 'تسجيل وإصدار السند').click();
  await see(page, '004512');
  expect(await paymentsOf(landlord)).toMatchObject([{ method: 'cheque', reference: '004512' }]);
});

test('Collected lists a month by payment date, with its total', async ({ openApp, seed }) => {
  const { landlord, installments } = await seed.tenancy();
  const record = (at, paidOn, amount) =>
    seed.confirmation(landlord, installments[at], {
      receiptPath: '',
      paidOn,
      amount,
      shortfall: 'keep',
    });
  await record(0, addMonths(todayInRiyadh(), -1), '15000');
  await record(1, todayInRiyadh(), '7000');
  await record(2, todayInRiyadh(), '500');
  const page = await openApp(landlord);
  await visit(page, 'landlord/collected');
  await expectFigures(page, { 'إجمالي المحصّل': '7,500.00' });
  await expect(button(page, /معتمد$/)).toHaveCount(2);
  await expect(button(page, 'الشهر التالي')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'الشهر السابق').click();
  await expectFigures(page, { 'إجمالي المحصّل': '15,000.00' });
  await button(page, 'الشهر السابق').click();
  await see(page, 'لم يُحصَّل شيء في هذه الفترة');
});
