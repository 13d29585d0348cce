import { todayInRiyadh } from '../rules/dates.js';
import { button, visit } from './support/controls.js';
import { overpaidTenancy } from './support/credit.js';
import { expect, expectAccessible, see, shown, test } from './support/fixtures.js';

async function openSchedule(openApp, person, lease, options) {
  const page = await openApp(person, options);
  await visit(page, `${person.user.activeRole}/leases/${lease.id}/schedule`);
  return page;
}

test('a refund is recorded once, shown to the tenant, and reversed', async ({ openApp, seed }) => {
  const { landlord, tenant, lease, totalsOf } = await overpaidTenancy(seed);
  const page = await openSchedule(openApp, landlord, lease);
  await button(page, 'تسجيل استرداد').click();
  await page.getByLabel('المبلغ').fill('10000.01');
  await button(page, 'تسجيل الاسترداد').click();
  await see(page, /أكبر من الرصيد الدائن/);
  await page.getByLabel('المبلغ').fill('٤٬٠٠٠');
  await expectAccessible(page);

  // The first reply is lost, after the server has done the work.
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/refunds', loseReply, { times: 1 });
  await button(page, 'تسجيل الاسترداد').click();
  await expect(async () => {
    if (await button(page, 'تسجيل الاسترداد').isVisible())
      await button(page, 'تسجيل الاسترداد').click({ timeout: 1000 });
    await expect(page.getByRole('dialog')).toHaveCount(0, { timeout: 1000 });
  }).toPass();
  await see(page, /6,000\.00/);
  expect((await totalsOf(lease)).credit).toBe('6000.00');

  const tenants = await openSchedule(openApp, tenant, lease);
  await button(tenants, /استرداد رصيد/).click();
  await expect(button(tenants, /تسجيل استرداد|إلغاء الاسترداد/)).toHaveCount(0);
  await button(tenants, 'عرض سند الصرف').click();
  await see(tenants, /PV-000001/);

  await button(page, /استرداد رصيد/).click();
  await button(page, 'إلغاء الاسترداد').click();
  await page.getByLabel('سبب الإلغاء').fill('لم تُصرف الحوالة');
  await button(page, 'تأكيد الإلغاء').click();
  await see(page, 'ملغى');
  expect((await totalsOf(lease)).credit).toBe('10000.00');
});

test('credit that rests on an unreviewed payment says so before it is refunded', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord, lease, installments } = await seed.tenancy();
  await seed.confirmation(landlord, installments[0], { amount: '59000', receiptPath: '' });
  await seed.confirmation(tenant, installments[3]);
  const page = await openSchedule(openApp, landlord, lease);
  await button(page, 'تسجيل استرداد').click();
  await see(page, /على هذا العقد سداد قيد المراجعة/);
});

test('a move does what its preview says, or shows a new one', async ({ openApp, seed }) => {
  const { landlord, lease, flat, totalsOf } = await overpaidTenancy(seed);
  const page = await openSchedule(openApp, landlord, lease, { language: 'en' });
  await button(page, 'Move').click();
  await see(page, /Paid in full: installment 1\.\s+SAR\s1,000\.00 goes towards installment 2/);
  await expectAccessible(page);

  await landlord.api.post(`/leases/${flat.id}/paid-through`, { date: todayInRiyadh() });
  await button(page, 'Move the credit').click();
  await see(page, /has changed since this was shown/);
  await see(page, /Paid in full: installment 2\.\s+SAR\s1,000\.00 goes towards installment 3/);
  await button(page, 'Move the credit').click();
  await see(page, 'Credit moved out');
  expect((await totalsOf(flat)).remaining).toBe('17000.00');
});

test('the statement opens from the schedule, and leads to each payment and its PDF', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord, lease, installments } = await seed.tenancy();
  const { id } = await seed.confirmation(tenant, installments[0], { amount: '12000' });
  await landlord.api.patch(`/confirmations/${id}`, { status: 'approved', shortfall: 'keep' });
  await seed.confirmation(tenant, installments[1]);

  const page = await openSchedule(openApp, tenant, lease);
  await button(page, 'كشف الحساب').click();
  await see(page, 'المستحق عليك');
  await see(page, 'قيد المراجعة، ولا يدخل في الرصيد');
  await expect(button(page, /^(سداد|استحقاق)/)).toHaveText([
    /الدفعة 2.*15,000\.00/,
    /RV-000001.*12,000\.00.*المستحق 3,000\.00/,
    /استحقاق الدفعة 1.*المستحق 15,000\.00/,
  ]);
  await expectAccessible(page);

  await button(page, /RV-000001/).click();
  await expect(page).toHaveURL(new RegExp(`payments/${id}`));
  await button(page, 'رجوع').click();
  await button(page, 'فتح الكشف ومشاركته').click();
  await expect(shown(page, /صفحة 1 من 1/)).toBeVisible();
});
