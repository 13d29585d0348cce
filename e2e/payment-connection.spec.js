import { button } from './support/controls.js';
import { expect, expectAccessible, see, shown, test } from './support/fixtures.js';
import {
  confirmationsOf,
  expectTotals,
  field,
  fillConfirmation,
  openSchedule,
  sendConfirmation,
} from './support/payments.js';

/** Sends the form. The server takes it, but from then on nothing reaches the app. */
async function sendAndLoseReply(page, title = 'إرسال للمراجعة') {
  await page.route('**/health', (route) => route.abort());
  await page.route('**/confirmations', async (route) => {
    await page.route(/\/(installments|notifications|home)/, (other) => other.abort());
    await route.fetch();
    await route.abort();
  });
  await button(page, title).click();
  await see(page, 'تعذّر الوصول إلى الخادم');
}

async function restoreConnection(page) {
  await page.unroute('**/confirmations');
  await page.unroute(/\/(installments|notifications|home)/);
  await page.unroute('**/health');
}

/** Leaves the form while still cut off, so that the app can't learn what became of it. */
async function leaveAndRestart(page) {
  await button(page, 'رجوع').click();
  await restoreConnection(page);
  await page.reload();
}

test('acceptance 12: offline, the schedule shows and confirming is disabled', async ({
  openApp,
  seed,
}) => {
  const { tenant } = await seed.tenancy();
  const page = await openApp(tenant);
  await openSchedule(page);
  await expectTotals(page, '0.00', '60,000.00');

  await page.context().setOffline(true);
  await see(page, 'غير متصل');
  await see(page, 'آخر مزامنة');
  await expectTotals(page, '0.00', '60,000.00');
  await button(page, /^الدفعة 2/).click();
  await field(page, 'ملاحظة').fill('كتبتها دون اتصال');
  await expect(button(page, 'إرسال للمراجعة')).toBeDisabled();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(button(page, 'إرسال للمراجعة')).toBeEnabled();
  await expect(field(page, 'ملاحظة')).toHaveValue('كتبتها دون اتصال');
});

test('a dropped upload is tried twice, then waits for "Retry upload"', async ({
  openApp,
  seed,
}) => {
  const { tenant } = await seed.tenancy();
  const page = await openApp(tenant);
  await fillConfirmation(page, { note: 'من القبو' });
  let tries = 0;
  await page.route('**/files', (route) => ((tries += 1) <= 2 ? route.abort() : route.continue()));
  await button(page, 'إرسال للمراجعة').click();
  await see(page, 'تعذّر رفع الملف');
  expect(tries).toBe(2);
  await button(page, 'إعادة الرفع').click();
  await see(page, 'بانتظار مراجعة المؤجر');
  expect(await confirmationsOf(tenant)).toMatchObject([{ note: 'من القبو' }]);
});

test('after a lost reply, the form opens the confirmation that arrived', async ({
  openApp,
  seed,
}) => {
  const { tenant } = await seed.tenancy();
  const page = await openApp(tenant);
  await fillConfirmation(page);
  await sendAndLoseReply(page);
  await restoreConnection(page);
  await see(page, 'بانتظار مراجعة المؤجر');
  expect(await confirmationsOf(tenant)).toHaveLength(1);
});

test('a draft whose reply was lost does not leak into the next attempt', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord } = await seed.tenancy();
  const page = await openApp(tenant);
  await fillConfirmation(page, { amount: '5000', note: 'الأولى' });
  await sendAndLoseReply(page);
  const [first] = await confirmationsOf(tenant);
  await landlord.api.patch(`/confirmations/${first.id}`, { status: 'approved', shortfall: 'keep' });
  await leaveAndRestart(page);

  await button(page, /^الدفعة التالية/).click();
  await see(page, 'اعتمد المؤجر السداد');
  await button(page, 'تأكيد سداد المتبقي').click();
  await expect(field(page, 'المبلغ المدفوع')).toHaveValue('10,000.00');
  await expect(field(page, 'ملاحظة')).toHaveValue('');
  await expect(button(page, /^إزالة/)).toHaveCount(0);
});

test('a rejected first try gives way to a new attempt with its own key', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord } = await seed.tenancy();
  const page = await openApp(tenant);
  await fillConfirmation(page);
  await sendAndLoseReply(page);
  const [first] = await confirmationsOf(tenant);
  await landlord.api.patch(`/confirmations/${first.id}`, {
    status: 'rejected',
    rejectReason: 'لم يصل',
  });
  await leaveAndRestart(page);

  await button(page, /^الدفعة التالية/).click();
  await see(page, 'سبب الرفض');
  await expect(shown(page, 'استعدنا ما كتبته سابقًا.')).toHaveCount(0);
  await sendConfirmation(page);
  expect(await confirmationsOf(tenant)).toMatchObject([
    { status: 'under_review' },
    { id: first.id },
  ]);
});

test("a landlord's part payment whose reply was lost is not recorded twice", async ({
  openApp,
  seed,
}) => {
  const { landlord } = await seed.tenancy();
  const page = await openApp(landlord);
  await button(page, /^المبالغ المتأخرة/).click();
  await button(page, 'التفاصيل').click();
  await button(page, 'تسجيل سداد').click();
  await field(page, 'المبلغ المدفوع').fill('5000');
  await page.getByRole('radio', { name: 'يبقى مستحقًا' }).click();
  await sendAndLoseReply(page, 'تسجيل وإصدار السند');
  await restoreConnection(page);
  await expect(button(page, 'عرض السند')).toBeVisible();
  expect(await confirmationsOf(landlord)).toHaveLength(1);
});

test('a half-filled form comes back with its receipt', async ({ openApp, seed }) => {
  const { tenant } = await seed.tenancy();
  const page = await openApp(tenant);
  await fillConfirmation(page, { amount: '14000', note: 'الباقي غدًا' });
  await button(page, 'رجوع').click();
  await button(page, /^الدفعة التالية/).click();
  await see(page, 'استعدنا ما كتبته سابقًا.');
  await sendConfirmation(page);
  expect(await confirmationsOf(tenant)).toMatchObject([{ amount: '14000.00', note: 'الباقي غدًا' }]);
});
