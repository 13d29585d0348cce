import { makePhoto } from '../backend/test/support/sample-files.js';
import { addMonths, todayInRiyadh } from '../rules/dates.js';
import { termEnd } from '../rules/schedule.js';
import { button, openTab, visit } from './support/controls.js';
import { expect, see, test } from './support/fixtures.js';
import { approve, openSchedule, paymentsOf, openReview } from './support/payments.js';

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
  (await paymentsOf(person)).map(({ status }) => status).reverse();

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
  await see(page, /^الإيصال التالي · تم اعتماد سداد 5,000.00/);
  await page.mouse.click(x + 40, y + 30);
  await see(page, /· الدفعة 2 ·/);
  await page.keyboard.press('Escape');
  expect(await statusesOf(landlord)).toEqual(['approved', 'under_review', 'under_review']);

  await approve(page);
  await see(page, /· الدفعة 3 ·/);
  await approve(page);
  await see(page, 'لا إيصالات بانتظار المراجعة');
  expect(await statusesOf(landlord)).toEqual(['approved', 'approved', 'approved']);
});

test('the next receipt is ready past the first page of the queue', async ({ openApp, seed }) => {
  const { landlord, waiting } = await queueOf(seed, 52);
  const page = await openApp(landlord);
  const fetched = [];
  page.on('response', (reply) => fetched.push(reply.url()));
  await visit(page, `landlord/review/${waiting[48].id}?via=queue`);
  await button(page, 'الانتقال إلى الإيصال التالي').click();
  await see(page, /· الدفعة 50 ·/);
  await expect.poll(() => fetched.join()).toContain(waiting[50].receiptPath);
  await approve(page);
  await see(page, /· الدفعة 51 ·/);
});

test("the tab's badge follows its list", async ({ openApp, seed }) => {
  const { landlord, waiting } = await queueOf(seed, 3);
  const page = await openApp(landlord);
  const tab = page.getByRole('tab', { name: 'المراجعة' });
  await expect(tab).toContainText('3');
  await landlord.api.patch(`/confirmations/${waiting[0].id}`, { status: 'approved' });
  await tab.click();
  await expect(button(page, /سارة الحربي/)).toHaveCount(2);
  await expect(tab).toContainText('2');
});

test('approving from a lease returns there', async ({ openApp, seed }) => {
  const { landlord, lease } = await queueOf(seed, 2);
  const page = await openApp(landlord);
  await openSchedule(page, lease, 'landlord');
  await button(page, /^الدفعة 1 /).click();
  await button(page, 'مراجعة الإيصال').click();
  await approve(page);
  await see(page, 'السداد المحتسب عليها');
  expect(await statusesOf(landlord)).toEqual(['approved', 'under_review']);
});

test('a receipt is seen once it is on screen, not when it is fetched ahead', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord, waiting } = await queueOf(seed, 2);
  const seen = async () =>
    (await paymentsOf(tenant)).map(({ seenAt }) => Boolean(seenAt)).reverse();
  const page = await openApp(landlord);
  const fetchOf = ({ receiptPath }) =>
    page.waitForResponse((reply) => reply.url().includes(receiptPath));
  const fetched = [];
  page.on('request', (request) => fetched.push(request.url()));
  await Promise.all([fetchOf(waiting[0]), openTab(page, 'المراجعة')]);
  expect(await seen()).toEqual([false, false]);
  expect(fetched.join()).not.toContain(waiting[1].receiptPath);

  await Promise.all([fetchOf(waiting[1]), openReview(page)]);
  await expect.poll(seen).toEqual([true, false]);
  const tenantPage = await openApp(tenant);
  await visit(tenantPage, `tenant/payments/${waiting[0].id}`);
  await see(tenantPage, 'اطّلع عليه المؤجر');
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
  await button(page, 'الإيصال التالي').click();
  await see(page, /· الدفعة 2 ·/);
});

test('an approval whose reply is lost counts once, and the queue goes on', async ({
  openApp,
  seed,
}) => {
  const { landlord, waiting } = await queueOf(seed, 2);
  const page = await openApp(landlord);
  await openReview(page);
  await page.route(`**/confirmations/${waiting[0].id}`, (route) =>
    route.fetch().then(() => route.abort()),
  );
  await approve(page);
  await see(page, 'سبق اعتماد هذا السداد');
  await button(page, 'الإيصال التالي').click();
  await see(page, /· الدفعة 2 ·/);
  expect(await statusesOf(landlord)).toEqual(['approved', 'under_review']);
  expect((await landlord.api.get('/documents')).items).toHaveLength(1);
});

test('a balance that changed since it was shown stops the approval', async ({ openApp, seed }) => {
  const { tenant, landlord, installments } = await seed.tenancy();
  await seed.confirmation(tenant, installments[0], { amount: '5000' });
  const page = await openApp(landlord);
  await openReview(page);
  await button(page, 'اعتماد').click();
  await seed.confirmation(landlord, installments[1], { amount: '19000', receiptPath: '' });
  await button(page, 'اعتماد مع الإعفاء من الفرق').click();
  await see(page, /^تغيّر.*11,000.00/);
  await see(page, /^ناقص 6,000.00/);
  expect(await statusesOf(landlord)).toEqual(['under_review', 'approved']);
});

/** Keeps requests waiting until the returned function is called. */
async function holdBack(page, url) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  return release;
}

test('on a slow connection a small receipt shows first, and the next one waits its turn', async ({
  openApp,
  seed,
}) => {
  const { landlord, waiting } = await queueOf(seed, 2);
  const page = await openApp(landlord);
  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  const sendPicture = await holdBack(page, /size=page/);
  const sendPayment = await holdBack(page, /confirmations\/[^/]+$/);
  await openReview(page);
  await expect(page.getByTestId('preview-thumb')).toBeVisible();
  await expect(button(page, 'اعتماد')).toBeDisabled();
  sendPayment();
  await expect(button(page, 'اعتماد')).toBeEnabled();
  expect(asked.join()).not.toContain(waiting[1].receiptPath);

  sendPicture();
  await expect(page.getByTestId('preview')).toBeVisible();
  await expect.poll(() => asked.join()).toContain(waiting[1].receiptPath);
});
