import { makePdf } from '../backend/test/support/sample-files.js';
import { todayInRiyadh } from '../rules/dates.js';
import { button, openTab, visit } from './support/controls.js';
import { attachFile, paintedColour } from './support/files.js';
import { expect, expectAccessible, see, test } from './support/fixtures.js';
import {
  AMOUNT,
  approve,
  paymentsOf,
  expectTotals,
  field,
  fillConfirmation,
  noticeKinds,
  openReview,
  openSchedule,
  sendConfirmation,
  sheet,
} from './support/payments.js';

test('a tenant with no lease is shown the number to give the landlord', async ({
  openApp,
  seed,
}) => {
  const tenant = await seed.tenant();
  const page = await openApp(tenant);
  await see(page, 'لا يوجد عقد مرتبط بعد.');
  await see(page, new RegExp([...tenant.phone.slice(1)].join('\\s?')));
  await expectAccessible(page);
  await openTab(page, 'السداد');
  await see(page, 'تظهر دفعاتك هنا بعد أن يضيف المؤجر عقدك.');
});

test('acceptance 5: a confirmation with a photo goes under review', async ({ openApp, seed }) => {
  const { tenant, landlord } = await seed.tenancy();
  const page = await openApp(tenant);
  await fillConfirmation(page);
  await expect(field(page, AMOUNT)).toHaveValue('15,000.00');
  await expectAccessible(page);
  await sendConfirmation(page);
  await expectAccessible(page);

  await button(page, 'جدول سداد الدفعات').click();
  await expect(button(page, /الدفعة 1.*قيد المراجعة/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'متأخرة' })).toHaveCount(0);

  const landlordPage = await openApp(landlord);
  await expect(button(landlordPage, 'الإشعارات، غير المقروءة: 1')).toBeVisible();
  await expect(landlordPage.getByRole('tab', { name: 'المراجعة' })).toContainText('1');
  expect(await noticeKinds(landlord)).toEqual(['payment_submitted']);
  await expectAccessible(landlordPage);
});

test('acceptance 6: a rejection needs a reason, and the tenant resubmits', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord, lease } = await seed.tenancy();
  const page = await openApp(tenant);
  await fillConfirmation(page, { note: 'من حساب والدي' });
  await sendConfirmation(page);

  const landlordPage = await openApp(landlord);
  await openReview(landlordPage);
  await button(landlordPage, 'رفض').click();
  await button(landlordPage, 'تأكيد الرفض').click();
  await expect(sheet(landlordPage).getByRole('alert')).toBeVisible();
  expect(await paymentsOf(tenant)).toMatchObject([{ status: 'under_review' }]);
  await landlordPage.getByRole('radio', { name: 'الإيصال غير واضح' }).click();
  await expect(field(landlordPage, 'سبب الرفض')).toHaveValue('الإيصال غير واضح');
  await field(landlordPage, 'سبب الرفض').fill('الإيصال غير واضح، صوّره من جديد');
  await expectAccessible(landlordPage);
  await button(landlordPage, 'تأكيد الرفض').click();
  await see(landlordPage, 'لا إيصالات بانتظار المراجعة');
  expect(await noticeKinds(tenant)).toContain('payment_decision');

  await openSchedule(page, lease);
  await button(page, /الدفعة 1.*رُفض السداد.*صوّره من جديد.*غير مسددة/).click();
  await see(page, 'سبب الرفض');
  await expect(field(page, 'ملاحظة')).toHaveValue('');
  await button(page, 'إعادة الإرسال').click();
  await expect(field(page, 'ملاحظة')).toHaveValue('من حساب والدي');
  await attachFile(page, makePdf());
  await sendConfirmation(page);
  await see(page, 'رفض المؤجر السداد');
  const [second, first] = await paymentsOf(tenant);
  expect([second.status, first.status]).toEqual(['under_review', 'rejected']);
  expect(second.receiptPath).not.toBe(first.receiptPath);
});

test('acceptance 7: an approval moves the totals by 15,000.00', async ({ openApp, seed }) => {
  const { tenant, landlord, installments, lease } = await seed.tenancy();
  await seed.confirmation(tenant, installments[0]);
  const page = await openApp(tenant);
  await openSchedule(page, lease);
  await expectTotals(page, '0.00', '60,000.00');

  const landlordPage = await openApp(landlord);
  await openReview(landlordPage);
  await expect(landlordPage.getByTestId('preview')).toBeVisible();
  await expectAccessible(landlordPage);
  await approve(landlordPage);
  await see(landlordPage, 'لا إيصالات بانتظار المراجعة');

  await openSchedule(page, lease);
  await expectTotals(page, '15,000.00', '45,000.00');
  await expect(page.getByRole('heading', { name: 'مسددة', exact: true })).toBeVisible();
  await button(page, /الدفعة 1.*مسددة/).click();
  await button(page, /سند قبض.*15,000.00/).click();
  const download = page.waitForEvent('download');
  await button(page, 'مشاركة').click();
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
  await button(page, 'عرض السند').click();
  const green = [21, 128, 61].map((level) => expect.closeTo(level, -1));
  expect(await paintedColour(page, 1, 0.5, 0.075)).toEqual(green);
});

test('acceptance 8: due yesterday is listed under Overdue', async ({ openApp, seed }) => {
  const { tenant, lease } = await seed.tenancy();
  const page = await openApp(tenant);
  await openTab(page, 'السداد');
  await see(page, 'متأخرة يومًا واحدًا');
  await expectAccessible(page);

  await openSchedule(page, lease);
  const order = page
    .getByRole('heading', { name: /^(متأخرة|قادمة)$/ })
    .or(button(page, /^الدفعة \d/));
  await expect(order).toContainText([
    'متأخرة',
    /الدفعة 1من .* إلى .*هـمتأخرة يومًا واحدًا/,
    'قادمة',
    'الدفعة 2',
    'الدفعة 3',
    'الدفعة 4',
  ]);
  await expectAccessible(page);
});

test('the core job in English', async ({ openApp, seed }) => {
  const { tenant, landlord } = await seed.tenancy();
  const page = await openApp(tenant, { language: 'en' });
  await openTab(page, 'Pay');
  await button(page, 'Confirm payment').click();
  await button(page, 'Send for review').click();
  await expect(page.getByRole('alert').first()).toContainText(/receipt/i);
  await attachFile(page, makePdf({ pages: 2 }));
  await button(page, 'Send for review').click();
  await see(page, 'Waiting for the landlord’s review');

  const landlordPage = await openApp(landlord, { language: 'en' });
  await openTab(landlordPage, 'Review');
  await button(landlordPage, /SAR.15,000.00.Under review/).click();
  await expect(landlordPage.getByTestId('preview')).toBeVisible();
  await button(landlordPage, 'Approve').click();
  await button(landlordPage, 'Yes, approve').click();
  await see(landlordPage, 'No receipts to review');

  await visit(page, 'tenant/pay');
  await button(page, /Installment 1.*Approved/).click();
  await see(page, 'Seen by the landlord');
  await see(page, 'The landlord approved it');
  await expect(button(page, 'Open')).toBeVisible();
});

test('after sending, Done is pinned and leads back', async ({ openApp, seed }) => {
  const { tenant } = await seed.tenancy();
  const page = await openApp(tenant);
  await fillConfirmation(page);
  await sendConfirmation(page);
  await expect(button(page, 'سحب التأكيد')).not.toBeInViewport();
  await expect(button(page, 'تم')).toBeInViewport();
  await button(page, 'تم').click();
  await expect(button(page, /الدفعة 1.*قيد المراجعة/)).toBeVisible();
});

test('a withdrawn payment fills the form only through "Send again"', async ({ openApp, seed }) => {
  const { tenant, installments } = await seed.tenancy();
  const earlier = { amount: '1500', note: 'الأولى', paidOn: installments[0].dueDate };
  await seed.confirmation(tenant, installments[0], earlier);
  const page = await openApp(tenant);
  async function expectBlank() {
    await expect(field(page, AMOUNT)).toHaveValue('15,000.00');
    await expect(field(page, 'ملاحظة')).toHaveValue('');
    await expect(page.getByLabel('تاريخ السداد')).toHaveValue(todayInRiyadh());
    await expect(button(page, /^إزالة/)).toHaveCount(0);
  }
  async function sendAgain() {
    await button(page, 'رجوع').click();
    await button(page, /الدفعة 1.*سُحب التأكيد/).click();
    await button(page, 'إعادة الإرسال').click();
    await expect(field(page, AMOUNT)).toHaveValue('1,500.00');
  }
  await openTab(page, 'السداد');
  await button(page, /الدفعة 1.*قيد المراجعة/).click();
  await button(page, 'سحب التأكيد').click();
  await button(page, 'نعم، سحب التأكيد').click();
  await expect(button(page, 'إعادة الإرسال')).toBeVisible();
  await button(page, 'رجوع').click();
  await expect(button(page, /^الدفعة 2/)).toBeVisible();
  await button(page, 'تأكيد السداد').click();
  await expectBlank();

  await sendAgain();
  await button(page, 'البدء من جديد').click();
  await expectBlank();

  await sendAgain();
  await field(page, AMOUNT).fill('١٥٬٠٠٠');
  await sendConfirmation(page);
  const [second, first] = await paymentsOf(tenant);
  expect(first).toMatchObject({ status: 'withdrawn', amount: '1500.00' });
  expect(second).toMatchObject({ ...earlier, amount: '15000.00', receiptPath: first.receiptPath });
});
