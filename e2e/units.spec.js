import { OFFER } from '../backend/test/support/tenancy.js';
import { addDays, todayInRiyadh } from '../rules/dates.js';
import { termEnd } from '../rules/schedule.js';
import { button, choose, openTab } from './support/controls.js';
import { expect, expectAccessible, see, test } from './support/fixtures.js';
import { confirmWith, fillIn, input, openUnit } from './support/landlord.js';
import { newPhone } from './support/seed.js';

test('a unit is added, found, edited and deleted', async ({ openApp, seed }) => {
  const landlord = await seed.landlord();
  await seed.unit(landlord);
  const page = await openApp(landlord);
  await page.getByRole('tab', { name: 'الوحدات' }).click();
  await button(page, 'إضافة وحدة').click();
  await fillIn(page, { 'اسم الوحدة': 'فيلا أحمد', المدينة: 'جدة' });
  await page.getByRole('radio', { name: 'فيلا' }).click();
  await expectAccessible(page);
  await button(page, 'حفظ الوحدة').click();
  await see(page, 'لا توجد عقود بعد');
  await expectAccessible(page);

  await button(page, 'رجوع').click();
  await expect(button(page, /شقة 12/)).toBeVisible();
  await expectAccessible(page);
  await fillIn(page, { 'ابحث بالوحدة أو المبنى أو المستأجر': 'احمد' });
  await expect(button(page, /شقة 12/)).toBeHidden();
  await button(page, /فيلا أحمد/).click();

  await button(page, 'تعديل الوحدة').click();
  await fillIn(page, { المدينة: 'الدمام' });
  await button(page, 'حفظ الوحدة').click();
  await see(page, 'الدمام');

  await button(page, 'حذف الوحدة').click();
  await confirmWith(page, 'حذف');
  await see(page, 'لا توجد نتائج');
  expect((await landlord.api.get('/units')).items).toMatchObject([{ name: 'شقة 12' }]);
});

test('a rented unit lists its requests, and says why it stays', async ({ openApp, seed }) => {
  const { landlord, tenant, unit } = await seed.tenancy();
  const description = 'تسرب ماء تحت حوض المطبخ';
  const request = { unitId: unit.id, category: 'plumbing', priority: 'normal', photoPaths: [] };
  await tenant.api.post('/requests', { ...request, description });
  const page = await openApp(landlord);
  await openUnit(page, 'الصيانة');
  await see(page, description);
  await button(page, 'حذف الوحدة').click();
  await confirmWith(page, 'حذف');
  await expect(page.getByRole('dialog')).toContainText('لا يمكن حذف وحدة عليها عقد سارٍ');
  await expectAccessible(page);
});

test("a deleted unit's lease is still found", async ({ openApp, seed }) => {
  const { landlord, unit } = await seed.tenancy({ startDate: '2023-01-01', tenantName: 'أمل' });
  await landlord.api.delete(`/units/${unit.id}`);
  const page = await openApp(landlord);
  await page.getByRole('tab', { name: 'الوحدات' }).click();
  await button(page, 'كل العقود').click();
  await fillIn(page, { 'ابحث بالوحدة أو المستأجر': 'نورة' });
  await see(page, 'لا توجد نتائج');
  await fillIn(page, { 'ابحث بالوحدة أو المستأجر': 'امل' });
  await button(page, /شقة 12/).click();
  await see(page, '31 ديسمبر 2023');
});

test('units stand under their buildings, and are found by number, tenant and vacancy', async ({
  openApp,
  seed,
}) => {
  const { landlord } = await seed.tenancy({
    tenantName: 'عبد الله القحطاني',
  });
  const reserved = await seed.unit(landlord, { name: 'شقة 15' });
  await seed.unit(landlord, { name: 'شقة 5' });
  const startDate = addDays(todayInRiyadh(), 20);
  await landlord.api.post('/leases', {
    unitId: reserved.id,
    tenantPhone: newPhone(),
    startDate,
    endDate: termEnd(startDate, 12),
    rentAmount: '30000',
    frequency: 'annual',
  });
  const page = await openApp(landlord);
  await openTab(page, 'الوحدات');
  const rows = button(page, /شقة.*\d/);
  await expect(page.getByRole('heading', { name: /برج النخيل/ })).toBeVisible();
  await expect(rows).toHaveText([/شقة 5.*شاغرة/, /شقة 12.*القحطاني.*15,000\.00/, /شقة 15.*محجوزة/]);
  await expectAccessible(page);

  for (const [typed, found] of [
    ['عبدالله', 'شقة 12'],
    ['شقة 5', 'شقة 5'],
    ['١٥', 'شقة 15'],
  ]) {
    await fillIn(page, { 'ابحث بالوحدة أو المبنى أو المستأجر': typed });
    await expect(rows).toHaveText([new RegExp(found)]);
  }
  await button(page, 'مسح').click();
  await expect(rows).toHaveCount(3);
  await choose(page, 'الشاغرة');
  await expect(rows).toHaveText([/شقة 5/]);
});

test('a unit added from the lease form is picked, and the next remembers its building', async ({
  openApp,
  seed,
}) => {
  const page = await openApp(await seed.landlord());
  await openTab(page, 'الوحدات');
  await button(page, 'كل العقود').click();
  await button(page, 'عقد جديد').click();
  await button(page, 'إضافة وحدة').click();
  await fillIn(page, { 'اسم الوحدة': 'محل 3', 'اسم المبنى': 'سوق الروضة', المدينة: 'جدة' });
  await button(page, 'حفظ الوحدة').click();
  await expect(button(page, /^الوحدة:.*محل 3/)).toBeVisible();

  await button(page, 'إضافة وحدة').click();
  await expect(input(page, 'اسم المبنى')).toHaveValue('سوق الروضة');
  await expect(input(page, 'المدينة')).toHaveValue('جدة');
  await expect(input(page, 'اسم الوحدة')).toHaveValue('');
});

test('deleting a unit mentions its open offers', async ({ openApp, seed }) => {
  const landlord = await seed.landlord();
  await landlord.api.post('/offers', { ...OFFER, unitId: (await seed.unit(landlord)).id });
  const page = await openApp(landlord);
  await openUnit(page);
  await button(page, 'حذف الوحدة').click();
  await expect(page.getByRole('dialog')).toContainText('لها عرض قائم');
});
