import { makePhoto } from '../backend/test/support/sample-files.js';
import { riyadhMoment, todayInRiyadh } from '../rules/dates.js';
import { button, visit } from './support/controls.js';
import { expect, expectAccessible, see, shown, test } from './support/fixtures.js';
import {
  AMOUNT,
  attachReceipt,
  paymentsOf,
  openConfirmation,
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
    await page.route(/\/(installments|notifications|home|leases)/, (other) => other.abort());
    await route.fetch();
    await route.abort();
  });
  await button(page, title).click();
  await see(page, 'تعذّر الوصول إلى الخادم');
}

async function restoreConnection(page) {
  await page.unroute('**/confirmations');
  await page.unroute(/\/(installments|notifications|home|leases)/);
  await page.unroute('**/health');
}

/** Leaves the form while still cut off, so that the app can't learn what became of it. */
async function leaveAndRestart(page) {
  await button(page, 'رجوع').click();
  await restoreConnection(page);
  await visit(page, 'tenant/home');
}

test('acceptance 12: offline, the schedule shows and confirming is disabled', async ({
  openApp,
  seed,
}) => {
  const { tenant, lease } = await seed.tenancy();
  const page = await openApp(tenant);
  await openSchedule(page, lease);
  await expectTotals(page, '0.00', '60,000.00');

  await page.context().setOffline(true);
  await see(page, 'غير متصل');
  await see(page, 'آخر مزامنة');
  await expectTotals(page, '0.00', '60,000.00');
  await expect(button(page, 'تأكيد السداد')).toBeDisabled();
  await button(page, /^الدفعة 2/).click();
  await see(page, 'قيمة الدفعة');
  await expect(button(page, 'تأكيد السداد')).toBeDisabled();

  await page.context().setOffline(false);
  await button(page, 'تأكيد السداد').click();
  await expect(field(page, AMOUNT)).toBeVisible();
  await page.context().setOffline(true);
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
  expect(await paymentsOf(tenant)).toMatchObject([{ note: 'من القبو' }]);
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
  expect(await paymentsOf(tenant)).toHaveLength(1);
});

test('a draft whose reply was lost does not leak into the next payment', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord } = await seed.tenancy();
  const page = await openApp(tenant);
  await fillConfirmation(page, { amount: '5000', note: 'الأولى' });
  await sendAndLoseReply(page);
  const [first] = await paymentsOf(tenant);
  await landlord.api.patch(`/confirmations/${first.id}`, { status: 'approved', shortfall: 'keep' });
  await leaveAndRestart(page);

  await openConfirmation(page);
  await see(page, 'اعتمد المؤجر السداد');
  await button(page, 'تأكيد سداد المتبقي').click();
  await expect(field(page, AMOUNT)).toHaveValue('10,000.00');
  await expect(field(page, 'ملاحظة')).toHaveValue('');
  await expect(button(page, /^إزالة/)).toHaveCount(0);
});

test('a rejected first try gives way to a new payment with its own key', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord } = await seed.tenancy();
  const page = await openApp(tenant);
  await fillConfirmation(page);
  await sendAndLoseReply(page);
  const [first] = await paymentsOf(tenant);
  await landlord.api.patch(`/confirmations/${first.id}`, {
    status: 'rejected',
    rejectReason: 'لم يصل',
  });
  await leaveAndRestart(page);

  await openConfirmation(page);
  await see(page, 'سبب الرفض');
  await expect(shown(page, 'استعدنا ما كتبته سابقًا.')).toHaveCount(0);
  await attachReceipt(page);
  await sendConfirmation(page);
  expect(await paymentsOf(tenant)).toMatchObject([{ status: 'under_review' }, { id: first.id }]);
});

test("a landlord's part payment whose reply was lost is not recorded twice", async ({
  openApp,
  seed,
}) => {
  const { landlord, installments } = await seed.tenancy();
  const page = await openApp(landlord);
  await visit(page, `landlord/installments/${installments[0].id}/record`);
  await field(page, AMOUNT).fill('5000');
  await page.getByRole('radio', { name: 'يبقى مستحقًا' }).click();
  await sendAndLoseReply(page, 'تسجيل وإصدار السند');
  await restoreConnection(page);
  await expect(button(page, 'عرض السند')).toBeVisible();
  expect(await paymentsOf(landlord)).toHaveLength(1);
});

test('a half-filled form comes back with its receipt', async ({ openApp, seed }) => {
  const { tenant } = await seed.tenancy();
  const page = await openApp(tenant);
  await fillConfirmation(page, { amount: '14000', note: 'الباقي غدًا' });
  await button(page, 'رجوع').click();
  await openConfirmation(page);
  await see(page, 'استعدنا ما كتبته سابقًا.');
  await sendConfirmation(page);
  expect(await paymentsOf(tenant)).toMatchObject([{ amount: '14000.00', note: 'الباقي غدًا' }]);
});

test('a form that opened offline keeps a file picked while it reconnects', async ({
  openApp,
  seed,
}) => {
  const { tenant, lease, installments } = await seed.tenancy();
  const page = await openApp(tenant);
  await openSchedule(page, lease);
  await expectTotals(page, '0.00', '60,000.00');
  // The connection drops just as the form opens.
  const record = `**/installments/${installments[0].id}?*`;
  await page.route('**/health', (route) => route.abort());
  await page.route(record, (route) => route.abort());
  await button(page, 'تأكيد السداد').click();
  await page.context().setOffline(true);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'ملف').click();

  const fetched = page.waitForResponse(record);
  await page.unroute(record);
  await page.unroute('**/health');
  await page.context().setOffline(false);
  await fetched;
  await expect(button(page, 'إرسال للمراجعة')).toBeEnabled();
  await (
    await chooser
  ).setFiles({ name: 'r.jpg', mimeType: 'image/jpeg', buffer: await makePhoto() });
  await expect(button(page, /^إزالة/)).toBeVisible();
  await sendConfirmation(page);
});

test('a form left open across midnight takes the new day', async ({ openApp, seed }) => {
  const { tenant } = await seed.tenancy();
  const today = todayInRiyadh();
  const page = await openApp(tenant);
  await page.clock.install({ time: riyadhMoment(today, -1) });
  await visit(page, 'tenant/home');
  await fillConfirmation(page);
  await expect(page.getByLabel('تاريخ السداد')).not.toHaveValue(today);
  await page.clock.fastForward('01:00:00');
  await page.getByLabel('تاريخ السداد').fill(today);
  await sendConfirmation(page);
  expect(await paymentsOf(tenant)).toMatchObject([{ paidOn: today }]);
});
