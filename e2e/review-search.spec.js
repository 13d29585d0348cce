import { button, openTab } from './support/controls.js';
import { expect, expectAccessible, see, test } from './support/fixtures.js';
import { field, secondLease } from './support/payments.js';

test('a search covers every status until a chip narrows it', async ({ openApp, seed }) => {
  const { tenant, landlord, installments } = await seed.tenancy();
  const fields = { reference: 'FT24018877', note: 'من حساب عبد الله' };
  const { id } = await seed.confirmation(tenant, installments[0], fields);
  const { documentNumber } = await landlord.api.patch(`/confirmations/${id}`, {
    status: 'approved',
  });
  await seed.confirmation(tenant, installments[1], { amount: '7000' });
  const page = await openApp(landlord);
  await openTab(page, 'المراجعة');
  const rows = button(page, /سارة الحربي/);
  await expect(rows).toHaveText([/7,000.00/]);
  await expectAccessible(page);

  for (const typed of ['15000', '١٥٬٠٠٠', 'ft24018877', documentNumber, 'عبدالله']) {
    await field(page, 'ابحث').fill('فهد');
    await see(page, 'لا توجد نتائج');
    await field(page, 'ابحث').fill(typed);
    await expect(rows).toHaveText([/15,000.00.*معتمد/]);
  }
  await field(page, 'ابحث').fill('شقة 12');
  await expect(rows).toHaveCount(2);
  await page.getByRole('radio', { name: 'قيد المراجعة' }).click();
  await expect(rows).toHaveText([/7,000.00/]);
  await field(page, 'ابحث').fill('شقة 2');
  await see(page, 'لا توجد نتائج');
});

test('a name is found however it is spelt, and a flat by its whole number', async ({
  openApp,
  seed,
}) => {
  const made = await seed.tenancy({ tenantName: 'عبدالرحمن الغامدي' });
  const { landlord, tenant, unit, installments } = made;
  await landlord.api.patch(`/units/${unit.id}`, { name: 'شقة 15' });
  await seed.confirmation(tenant, installments[0]);
  const other = await seed.tenant({ fullName: 'أحمد عبد الرحمن' });
  const flat = await secondLease(seed, { ...made, tenant: other });
  await seed.confirmation(other, flat.installments[0]);

  const page = await openApp(landlord);
  await openTab(page, 'المراجعة');
  for (const [typed, found] of [
    ['احمد', [/أحمد/]],
    ['عبدالرحمن', [/أحمد/, /الغامدي/]],
    ['شقة 5', [/أحمد/]],
    ['عبد الرحمن', [/أحمد/, /الغامدي/]],
    [`0${tenant.phone.slice(4)}`, [/الغامدي/]],
  ]) {
    await field(page, 'ابحث').fill(typed);
    await expect(button(page, /شقة/)).toHaveText(found);
  }
});
