import { button, visit } from './support/controls.js';
import { expect, expectAccessible, see, test } from './support/fixtures.js';
import {
  AMOUNT,
  attachReceipt,
  expectFigures,
  expectTotals,
  field,
  fillConfirmation,
  openConfirmation,
  openReview,
  openSchedule,
  paymentsOf,
  secondLease,
  sendConfirmation,
} from './support/payments.js';

async function tick(page, ...names) {
  await button(page, /^(إضافة دفعات أخرى|تغيير الدفعات)/).click();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await button(page, 'تم').click();
}

test('one transfer pays two leases, and each riyal is traced both ways', async ({
  openApp,
  seed,
}) => {
  const made = await seed.tenancy();
  const { tenant, landlord, lease, installments } = made;
  const flat = await secondLease(seed, made);
  const page = await openApp(tenant);
  await visit(page, `tenant/installments/${installments[0].id}/confirm`);
  await button(page, 'إضافة دفعات أخرى…').click();
  await page.getByRole('checkbox', { name: /^الدفعة 1.*9,000.00/ }).click();
  await expectFigures(page, { 'إجمالي المستحق': '24,000.00' });
  await expectAccessible(page);
  await button(page, 'تم').click();
  await expect(field(page, AMOUNT)).toHaveValue('24,000.00');
  await attachReceipt(page);
  await sendConfirmation(page);

  const landlordPage = await openApp(landlord);
  await openReview(landlordPage);
  await button(landlordPage, 'اعتماد').click();
  await see(landlordPage, /تُسدَّد الدفعة 1 \(.شقة \d+.\) والدفعة 1 \(.شقة \d+.\) بالكامل/);
  await button(landlordPage, 'تأكيد الاعتماد').click();
  await see(landlordPage, 'لا إيصالات بانتظار المراجعة');
  expect(await paymentsOf(landlord)).toMatchObject([{ status: 'approved', amount: '24000.00' }]);

  await openSchedule(page, flat.lease);
  await expectTotals(page, '9,000.00', '27,000.00');
  await button(page, /^الدفعة 1/).click();
  await button(page, /سند قبض.*9,000.00/).click();
  await expect(button(page, /^الدفعة 1.*شقة 5.*9,000.00.*سداد كامل/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^الدفعة 1.*شقة 12.*15,000.00.*سداد كامل/).click();
  await expect(button(page, /سند قبض.*15,000.00/)).toBeVisible();
  await openSchedule(page, lease);
  await expectTotals(page, '15,000.00', '45,000.00');
});

test('typing more than is due offers to tick what it covers', async ({ openApp, seed }) => {
  const { tenant, lease } = await seed.tenancy();
  const page = await openApp(tenant);
  await fillConfirmation(page, { amount: '31000' });
  await see(page, 'يكفي الفرق لتُسدَّد الدفعة 2.');
  await button(page, 'إضافة ما يغطيه المبلغ').click();
  await see(page, 'الدفعتان 1 و2');
  await expect(field(page, AMOUNT)).toHaveValue('31000');
  await sendConfirmation(page);
  await openSchedule(page, lease);
  await expect(button(page, /^الدفعة.*قيد المراجعة/)).toHaveText([/^الدفعة 1/, /^الدفعة 2/]);
});

test("an amount that doesn't reach the last one is refused, and nothing is lost", async ({
  openApp,
  seed,
}) => {
  const { tenant } = await seed.tenancy();
  const page = await openApp(tenant);
  await fillConfirmation(page, { note: 'نصف سنة' });
  await tick(page, /^الدفعة 2/);
  await field(page, AMOUNT).fill('15000');
  await see(page, 'لا يكفي المبلغ، وتبقى الدفعة 2 دون سداد');
  await button(page, 'إرسال للمراجعة').click();
  await expect(field(page, AMOUNT)).toHaveAttribute('aria-invalid', 'true');
  await tick(page, /^الدفعة 2/);
  await sendConfirmation(page);
  expect(await paymentsOf(tenant)).toMatchObject([{ note: 'نصف سنة', lines: [{ seq: 1 }] }]);
});

test('a draft keeps what was ticked, less what has been paid since', async ({ openApp, seed }) => {
  const { tenant, landlord, installments } = await seed.tenancy();
  const page = await openApp(tenant);
  await openConfirmation(page);
  await tick(page, /^الدفعة 2/, /^الدفعة 3/);
  await expect(field(page, AMOUNT)).toHaveValue('45,000.00');
  await button(page, 'رجوع').click();
  await seed.confirmation(landlord, installments[2], { receiptPath: '' });
  await button(page, 'تأكيد السداد').click();
  await see(page, 'الدفعتان 1 و2');
  await see(page, /^أكثر من المستحق بمقدار 15,000.00/);
  await expect(field(page, AMOUNT)).toHaveValue('45,000.00');
});

test('a split corrected down leaves what it no longer reaches unpaid', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord, lease, installments } = await seed.tenancy();
  const installmentIds = installments.slice(0, 2).map(({ id }) => id);
  await seed.confirmation(tenant, installments[0], { installmentIds, amount: '30000' });
  const page = await openApp(landlord);
  await openReview(page);
  await button(page, 'اعتماد').click();
  await button(page, 'تصحيح المبلغ أو التاريخ').click();
  await field(page, 'المبلغ كما في البنك').fill('12000');
  await see(page, /يبقى 3,000.00.*\s+تبقى الدفعة 2 دون سداد/);
  await button(page, 'اعتماد وإبقاء الفرق مستحقًا').click();
  await see(page, 'لا إيصالات بانتظار المراجعة');
  await openSchedule(page, lease, 'landlord');
  await expectTotals(page, '12,000.00', '48,000.00');
});

test('the landlord records one sum for two leases', async ({ openApp, seed }) => {
  const made = await seed.tenancy();
  await secondLease(seed, made);
  const page = await openApp(made.landlord);
  await visit(page, `landlord/installments/${made.installments[0].id}/record`);
  await tick(page, /^الدفعة 2.*9,000.00/);
  await field(page, AMOUNT).fill('23990');
  await page.getByRole('radio', { name: 'إعفاء من الفرق' }).click();
  await button(page, 'تسجيل وإصدار السند').click();
  await expect(button(page, 'عرض السند')).toBeVisible();
  expect(await paymentsOf(made.tenant)).toMatchObject([
    { waived: '10.00', lines: [{ amount: '15000.00' }, { amount: '8990.00', status: 'paid' }] },
  ]);
});
