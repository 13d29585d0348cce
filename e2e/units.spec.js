import { button } from './support/controls.js';
import { expect, expectAccessible, see, test } from './support/fixtures.js';
import { confirmWith, fillIn, openUnit } from './support/landlord.js';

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
  await fillIn(page, { 'ابحث بالوحدة أو المبنى أو المدينة': 'احمد' });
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

test('a let unit lists its requests, and says why it stays', async ({ openApp, seed }) => {
  const { landlord, tenant, unit } = await seed.tenancy();
  const description = 'تسرب ماء تحت حوض المطبخ';
  const request = { unitId: unit.id, category: 'plumbing', priority: 'normal', photoPaths: [] };
  await tenant.api.post('/requests', { ...request, description });
  const page = await openApp(landlord);
  await openUnit(page, 'الطلبات');
  await see(page, description);
  await button(page, 'حذف الوحدة').click();
  await confirmWith(page, 'حذف');
  await expect(page.getByRole('dialog')).toContainText('لا يمكن حذف وحدة عليها عقد ساري');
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
