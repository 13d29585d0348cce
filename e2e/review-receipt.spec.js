import { makePhoto } from '../backend/test/support/sample-files.js';
import { addMonths, todayInRiyadh } from '../rules/dates.js';
import { button } from './support/controls.js';
import { expect, expectAccessible, see, shown, test } from './support/fixtures.js';
import { openReview } from './support/payments.js';

/** A long screenshot that waits with a note and every warning, beside its approved twin. */
async function doubtfulPayment(seed) {
  const made = await seed.tenancy();
  const { tenant, landlord, installments } = made;
  const receiptPath = await seed.upload(tenant, await makePhoto({ width: 1080, height: 6000 }));
  const twin = await seed.confirmation(tenant, installments[0], {
    receiptPath,
    reference: 'FT 24018877',
  });
  await landlord.api.patch(`/confirmations/${twin.id}`, { status: 'approved' });
  await seed.confirmation(tenant, installments[1], {
    receiptPath,
    reference: 'ft24018877',
    amount: '14000',
    paidOn: addMonths(todayInRiyadh(), -24),
    note: 'حوّلت من حساب والدي، والباقي الأسبوع القادم. '.repeat(8),
  });
  return made;
}

test('whatever the warnings, the receipt fits the width and fills half the height', async ({
  openApp,
  seed,
}) => {
  const { landlord } = await doubtfulPayment(seed);
  const page = await openApp(landlord);
  await openReview(page);
  for (const size of [
    { width: 390, height: 844 },
    { width: 360, height: 640 },
  ]) {
    await page.setViewportSize(size);
    for (const mark of ['إيصال مكرر', 'مرجع مكرر', /^ناقص/, 'تاريخ قديم']) {
      await expect(shown(page, mark)).toBeInViewport({ ratio: 1 });
    }
    await expect(async () => {
      const receipt = await page.getByTestId('preview').boundingBox();
      const footer = await button(page, 'اعتماد').locator('../..').boundingBox();
      expect(receipt.width).toBe(size.width);
      expect(footer.y - receipt.y).toBeGreaterThanOrEqual(size.height / 2);
    }).toPass();
  }
  const picture = page.getByTestId('preview').locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 1080);
  await expectAccessible(page);
  await page.mouse.click(180, 400);
  await expect(page.getByRole('heading', { name: 'الإيصال', exact: true })).toBeVisible();
});

test('a repeated receipt and reference lead to their twin', async ({ openApp, seed }) => {
  const { landlord } = await doubtfulPayment(seed);
  const page = await openApp(landlord);
  await openReview(page);
  await button(page, /إيصال مكرر/).click();
  await see(page, /هذا الإيصال مرفق بسداد آخر\s+هذا الرقم المرجعي مذكور في سداد آخر/);
  await see(page, 'يسبق بداية العقد بأكثر من سنة');
  await expectAccessible(page);
  await button(page, /15,000.00.*معتمد/).click();
  await expect(button(page, 'عرض السند')).toBeVisible();
});
