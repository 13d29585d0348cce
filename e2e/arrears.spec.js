import { addDays, todayInRiyadh } from '../rules/dates.js';
import { termEnd } from '../rules/schedule.js';
import { button } from './support/controls.js';
import { expect, expectAccessible, see, shown, test } from './support/fixtures.js';
import { newPhone } from './support/seed.js';

/** Gives the page a share sheet, and returns a reader of the last message without direction marks. */
async function watchSharing(page) {
  await page.evaluate(() => {
    navigator.share = async ({ text }) => void (window.shared = text);
  });
  return () => page.evaluate(() => window.shared?.replace(/[\u2066-\u2069]/g, ''));
}

test('arrears are one row a lease, whose total follows the search, with Remind and Invite', async ({
  openApp,
  seed,
  server,
}) => {
  const { landlord } = await seed.tenancy({ tenantName: 'نورة السالم' });
  const startDate = addDays(todayInRiyadh(), -100);
  const tenantPhone = newPhone();
  await landlord.api.post('/leases', {
    unitId: (await seed.unit(landlord, { name: 'فيلا 3' })).id,
    tenantPhone,
    tenantName: 'عبد الله الحربي',
    startDate,
    endDate: termEnd(startDate, 12),
    rentAmount: '80000',
    frequency: 'quarterly',
  });
  const page = await openApp(landlord);
  const shared = await watchSharing(page);
  await button(page, /^المبالغ المتأخرة: 55,000\.00/).click();
  const rows = button(page, /منذ.*هـ/);
  await expect(rows).toHaveText([/عبد الله.*40,000\.00.*100 يوم.*دفعتان/, /نورة.*15,000\.00/]);
  await see(page, '55,000.00');
  await expectAccessible(page);

  await page.getByLabel('ابحث باسم المستأجر أو الوحدة').fill('عبدالله');
  await expect(rows).toHaveCount(1);
  await expect(shown(page, 'إجمالي المتأخرات في نتائج البحث').locator('..')).toContainText(
    '40,000',
  );

  await button(page, /^تذكير/).click();
  await expect.poll(shared).toMatch(/عبد الله الحربي.*\n.*فيلا 3.*40,000\.00.*دفعتان/);
  const reminder = await shared();

  await rows.click();
  await expect(button(page, /الدفعة \d/)).toHaveText([/الدفعة 1/, /الدفعة 2/]);
  await expectAccessible(page);
  await button(page, 'دعوة المستأجر').click();
  await expect.poll(shared).toContain(`0${tenantPhone.slice(4)}`);
  expect((await shared()).split('\n')).toContain(server.url);
  await button(page, /^تذكير/).click();
  await expect.poll(shared).toBe(reminder);
});
