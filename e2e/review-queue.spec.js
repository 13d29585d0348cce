import { makePhoto } from '../backend/test/support/sample-files.js';
import { addMonths, todayInRiyadh } from '../rules/dates.js';
import { termEnd } from '../rules/schedule.js';
import { button, openTab } from './support/controls.js';
import { expect, expectAccessible, see, shown, test } from './support/fixtures.js';
import { approve, confirmationsOf, expectFigures, field, openReview } from './support/payments.js';

/** A monthly lease with `count` receipts waiting, each a picture of its own. */
async function queueOf(seed, count) {
  const startDate = addMonths(todayInRiyadh(), -3);
  const made = await seed.tenancy({
    startDate,
    endDate: termEnd(startDate, 60),
    frequency: 'monthly',
  });
  const waiting = [];
  for (const installment of made.installments.slice(0, count)) {
    const photo = await makePhoto({ width: 60 + installment.seq, height: 80 });
    const receiptPath = await seed.upload(made.tenant, photo);
    waiting.push(await seed.confirmation(made.tenant, installment, { receiptPath }));
  }
  return { ...made, waiting };
}

const statusesOf = async (person) =>
  (await confirmationsOf(person)).map(({ status }) => status).reverse();

test("the landlord's Home takes at most two requests", async ({ openApp, seed }) => {
  const { landlord } = await seed.tenancy();
  const page = await openApp(landlord);
  await expect(button(page, /^المبالغ المتأخرة/)).toBeVisible();
  await page.waitForLoadState('networkidle');
  const calls = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter((entry) => entry.initiatorType === 'xmlhttprequest')
      .map(({ name }) => new URL(name).pathname),
  );
  expect(calls).toContain('/home');
  expect(calls.length, calls.join()).toBeLessThanOrEqual(2);
});

test('a queue clears in two taps a receipt, and stray taps approve nothing', async ({
  openApp,
  seed,
}) => {
  const { landlord, waiting } = await queueOf(seed, 3);
  const page = await openApp(landlord);
  const prefetched = page.waitForResponse((reply) => reply.url().includes(waiting[1].receiptPath));
  await openReview(page);
  await prefetched;

  await button(page, 'اعتماد').click();
  const { x, y } = await button(page, 'تأكيد الاعتماد').boundingBox();
  await button(page, 'تأكيد الاعتماد').dblclick();
  await see(page, 'هذا إيصال جديد');
  await page.mouse.click(x + 40, y + 30);
  await see(page, /^الدفعة 2 ·/);
  await page.keyboard.press('Escape');
  expect(await statusesOf(landlord)).toEqual(['approved', 'under_review', 'under_review']);

  await approve(page);
  await see(page, /^الدفعة 3 ·/);
  await approve(page);
  await see(page, 'لا إيصالات بانتظار المراجعة');
  expect(await statusesOf(landlord)).toEqual(['approved', 'approved', 'approved']);
});

test('the next receipt is ready past the first page of the queue', async ({ openApp, seed }) => {
  test.slow();
  const { landlord, waiting } = await queueOf(seed, 52);
  const page = await openApp(landlord);
  await openReview(page);
  const fetched = [];
  page.on('response', (reply) => fetched.push(reply.url()));
  for (let seq = 2; seq <= 50; seq += 1) {
    await button(page, 'تخطي إلى الإيصال التالي').click();
    await see(page, new RegExp(`^الدفعة ${seq} ·`));
  }
  await expect.poll(() => fetched.join()).toContain(waiting[50].receiptPath);
  await approve(page);
  await see(page, /^الدفعة 51 ·/);
});

test('the queue is searched, and filtered by decision', async ({ openApp, seed }) => {
  const { landlord, waiting } = await queueOf(seed, 3);
  await landlord.api.patch(`/confirmations/${waiting[1].id}`, { status: 'approved' });
  const page = await openApp(landlord);
  await openTab(page, 'المراجعة');
  const cards = button(page, /سارة الحربي/);
  await expect(cards).toContainText(['الدفعة 1', 'الدفعة 3']);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'معتمد' }).click();
  await expect(cards).toHaveText([/الدفعة 2/]);
  await field(page, 'ابحث').fill('فهد');
  await see(page, 'لا توجد نتائج');
  await field(page, 'ابحث').fill('النخيل');
  await expect(cards).toHaveCount(1);
});

test('an approval that loses to a withdrawal is explained', async ({ openApp, seed }) => {
  const { tenant, landlord, waiting } = await queueOf(seed, 2);
  const page = await openApp(landlord);
  await openReview(page);
  await button(page, 'اعتماد').click();
  await page.route(`**/confirmations/${waiting[0].id}`, async (route) => {
    if (route.request().method() === 'PATCH') {
      await tenant.api.patch(`/confirmations/${waiting[0].id}`, { status: 'withdrawn' });
    }
    await route.continue();
  });
  await button(page, 'تأكيد الاعتماد').click();
  await see(page, 'سُحب هذا التأكيد قبل قرارك');
  await expect(shown(page, 'مسحوب', { exact: true })).toBeVisible();
  await button(page, 'الإيصال التالي').click();
  await see(page, /^الدفعة 2 ·/);
});

test('a balance that changed since it was shown stops the approval', async ({ openApp, seed }) => {
  const { tenant, landlord, installments } = await seed.tenancy();
  await seed.confirmation(tenant, installments[0], { amount: '5000' });
  const page = await openApp(landlord);
  await openReview(page);
  await button(page, 'اعتماد').click();
  await seed.confirmation(landlord, installments[1], { amount: '19000', receiptPath: '' });
  await button(page, 'اعتماد مع الإعفاء من الفرق').click();
  await see(page, /تغيّر المستحق على الدفعة وأصبح .?11,000.00/);
  await expectFigures(page, { المستحق: '11,000.00' });
  expect(await statusesOf(landlord)).toEqual(['under_review', 'approved']);
});

test('a reused receipt stands out, with a link to its twin', async ({ openApp, seed }) => {
  const { tenant, landlord, installments } = await seed.tenancy();
  const first = await seed.confirmation(tenant, installments[0]);
  await landlord.api.patch(`/confirmations/${first.id}`, { status: 'approved' });
  await seed.confirmation(tenant, installments[1]);
  const page = await openApp(landlord);
  await openReview(page);
  await see(page, 'هذا الإيصال مرفق بسداد آخر');
  await button(page, 'عرض السداد الآخر').click();
  await see(page, /^الدفعة 1 ·/);
  await expect(button(page, 'عرض السند')).toBeVisible();
});
