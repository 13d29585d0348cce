import { addDays, todayInRiyadh } from '../rules/dates.js';
import { localPhone } from '../rules/phone.js';
import { button } from './support/controls.js';
import { expect, expectAccessible, see, shown, test } from './support/fixtures.js';
import {
  confirmWith,
  fillIn,
  input,
  openContract,
  openNewLease,
  tableRows,
} from './support/landlord.js';
import { CODE, newPhone } from './support/seed.js';

const QUARTERS = ['يناير', 'أبريل', 'يوليو', 'أكتوبر'].map((month) => `1 ${month} 2025`);

async function typeLease(page, { phone = newPhone(), start, end }) {
  await openNewLease(page);
  await fillIn(page, {
    'جوال المستأجر': localPhone(phone),
    'تاريخ البداية': start,
    'تاريخ النهاية': end,
    'الإيجار السنوي': '٦٠٬٠٠٠',
  });
  await page.getByRole('radio', { name: 'ربع سنوي' }).click();
}

async function expectQuarters(page) {
  await expect(page.getByRole('heading', { name: 'جدول سداد الدفعات' })).toBeVisible();
  await expect(button(page, /15,000\.00/)).toContainText(QUARTERS);
  await expect(button(page, /15,000\.00/)).toHaveCount(4);
}

test('acceptance checks 3 and 4: installment generation, and lease linking', async ({
  openApp,
  seed,
}) => {
  const landlord = await seed.landlord();
  await seed.unit(landlord);
  const phone = newPhone();
  const page = await openApp(landlord);
  await typeLease(page, { phone, start: '2025-01-01', end: '2025-12-31' });
  await expect(tableRows(page, 'معاينة الدفعات')).toHaveText(
    QUARTERS.map((date) => new RegExp(`${date}.*15,000\\.00`)),
  );
  await expect(page.getByRole('radio', { name: 'بقدر المدة' })).toBeHidden();
  await expectAccessible(page);
  await button(page, 'حفظ العقد').click();
  await expectQuarters(page);

  const tenantPage = await openApp();
  await tenantPage.getByLabel('رقم الجوال').fill(localPhone(phone));
  await button(tenantPage, /إرسال/).click();
  await expect(tenantPage.getByLabel('الخانة 1 من الرمز')).toBeFocused();
  await tenantPage.keyboard.type(CODE);
  await tenantPage.getByLabel('الاسم الكامل').fill('سارة الحربي');
  await tenantPage.getByRole('radio', { name: 'المستأجر' }).click();
  await button(tenantPage, 'ابدأ').click();
  await tenantPage.getByRole('tab', { name: 'العقود' }).click();
  await expect(button(tenantPage, /شقة 12/)).toContainText('خالد العتيبي');
  await expectAccessible(tenantPage);
  await button(tenantPage, /شقة 12/).click();
  for (const text of ['1 يناير 2025', '1 رجب 1446', '31 ديسمبر 2025', '60,000.00', 'ربع سنوي']) {
    await see(tenantPage, text);
  }
  await expectAccessible(tenantPage);
  await button(tenantPage, 'جدول سداد الدفعات').click();
  await expectQuarters(tenantPage);
  await expect(
    button(tenantPage, /15,000\.00/).filter({ hasText: /متأخرة|غير مسددة/ }),
  ).toHaveCount(4);
});

test('an uneven term shows both amounts, and needs a choice', async ({ openApp, seed }) => {
  const landlord = await seed.landlord();
  await seed.unit(landlord);
  const page = await openApp(landlord);
  await typeLease(page, { start: '2027-01-01', end: '2027-07-31' });
  const prorated = page.getByRole('radio', { name: 'بقدر المدة' });
  await expect(page.getByRole('radio', { name: 'دفعة كاملة' })).toContainText(' 15,000.00');
  await expect(prorated).toContainText(' 5,000.00');
  await button(page, 'حفظ العقد').click();
  await see(page, 'اختر احتسابها كاملة أو بقدر مدتها');
  await prorated.click();
  await see(page, '35,000.00');
  await button(page, 'حفظ العقد').click();
  await see(page, 'تم حفظ العقد');
  const { items } = await landlord.api.get('/installments');
  expect(items.map(({ amount }) => amount)).toEqual(['15000.00', '15000.00', '5000.00']);
});

test('an overlap is refused, and nothing typed is lost', async ({ openApp, seed }) => {
  const { landlord } = await seed.tenancy({ startDate: '2025-01-01' });
  const page = await openApp(landlord);
  await typeLease(page, { start: '2025-12-31', end: '2026-12-31' });
  await button(page, 'حفظ العقد').click();
  await see(page, 'للوحدة عقد آخر');

  await page.reload();
  await expect(input(page, 'الإيجار السنوي')).toHaveValue('٦٠٬٠٠٠');
  await button(page, 'حفظ العقد').click();
  await see(page, 'للوحدة عقد آخر');
  await fillIn(page, { 'تاريخ البداية': '2026-01-01' });
  await expect(shown(page, 'للوحدة عقد آخر')).toBeHidden();
  await button(page, 'حفظ العقد').click();
  await see(page, 'تم حفظ العقد');
  const { items } = await landlord.api.get('/leases');
  expect(items[0]).toMatchObject({ startDate: '2026-01-01', endDate: '2026-12-31' });
});

test('a lease is corrected, then deleted', async ({ openApp, seed }) => {
  const { landlord, tenant } = await seed.tenancy({ startDate: addDays(todayInRiyadh(), -330) });
  const page = await openApp(landlord);
  await openContract(page);
  await see(page, 'ينتهي خلال 60 يومًا');
  await expectAccessible(page);
  await button(page, 'تعديل العقد').click();
  await fillIn(page, { 'الإيجار السنوي': '48000', 'جوال المستأجر': newPhone() });
  await see(page, 'هذا العقد وإشعاراته');
  await button(page, 'حفظ العقد').click();
  await expect(page.getByRole('heading', { name: 'تفاصيل العقد' })).toBeVisible();
  await see(page, '48,000.00');
  expect((await tenant.api.get('/leases')).items).toEqual([]);

  await button(page, 'حذف العقد').click();
  await confirmWith(page, 'حذف');
  await see(page, 'لا توجد عقود بعد');
});

test('a paid lease says what is locked, and is terminated', async ({ openApp, seed }) => {
  const { landlord, tenant, lease, installments } = await seed.tenancy({ startDate: '2025-01-01' });
  for (const installment of [installments[0], installments[3]]) {
    const { id } = await seed.confirmation(tenant, installment);
    await landlord.api.patch(`/confirmations/${id}`, { status: 'approved' });
  }
  const page = await openApp(landlord);
  await openContract(page);
  await see(page, 'لا يُحذف عقد له سداد');
  await button(page, 'تعديل العقد').click();
  await see(page, 'لا يمكن تغيير الرقم');
  await see(page, 'لا يمكن تعديل التواريخ والإيجار');
  await fillIn(page, { 'مبلغ الضمان': '2500' });
  await button(page, 'حفظ العقد').click();
  await see(page, '2,500.00');

  await button(page, 'إنهاء العقد').click();
  await fillIn(page, { 'تاريخ الإنهاء': '2025-05-15' });
  await expect(tableRows(page, 'دفعات تُلغى')).toContainText(['1 يوليو 2025', '1 أكتوبر 2025']);
  await see(page, /15,000\.00.* مما سُدّد على: الدفعة 2/);
  await expect(shown(page, 'مبلغ الضمان لديك').locator('..')).toContainText('2,500.00');
  await expectAccessible(page);
  await button(page, 'إنهاء العقد').click();
  await see(page, 'تم إنهاؤه');
  await see(page, 'من 1 يناير 2025 إلى 15 مايو 2025');

  await button(page, 'تعديل الإنهاء').click();
  await fillIn(page, { 'تاريخ الإنهاء': '2025-07-01' });
  await expect(tableRows(page, 'دفعات تبقى مستحقة')).toContainText(['1 يوليو 2025']);
  await button(page, 'حفظ').click();
  await see(page, 'تم الحفظ');
  expect(await landlord.api.get(`/leases/${lease.id}`)).toMatchObject({
    terminatedOn: '2025-07-01',
    totals: { remaining: '15000.00' },
  });
});

test('notice is given for a later day, and taken back', async ({ openApp, seed }) => {
  const { landlord, lease } = await seed.tenancy();
  const page = await openApp(landlord);
  await openContract(page);
  await button(page, 'إنهاء العقد').click();
  await fillIn(page, { 'تاريخ الإنهاء': addDays(todayInRiyadh(), 30) });
  await see(page, 'يبقى العقد قائمًا');
  await button(page, 'إنهاء العقد').click();
  await see(page, 'حُدّد موعد إنهائه');
  await see(page, '30 يومًا');

  await button(page, 'تعديل الإنهاء').click();
  await button(page, 'التراجع عن الإنهاء').click();
  await confirmWith(page, 'نعم، إعادة العقد');
  await expect(button(page, 'تجديد العقد')).toBeVisible();
  expect((await landlord.api.get(`/leases/${lease.id}`)).terminatedOn).toBeNull();
});

test('the preview follows a start that changes after the rent, and is what is saved', async ({
  openApp,
  seed,
}) => {
  const landlord = await seed.landlord();
  await seed.unit(landlord);
  const page = await openApp(landlord);
  await openNewLease(page);
  await fillIn(page, {
    'جوال المستأجر': newPhone(),
    'الإيجار السنوي': '60000',
    'تاريخ البداية': '2025-01-01',
  });
  await expect(tableRows(page, 'معاينة الدفعات')).toContainText(QUARTERS);

  const overdue = shown(page, 'يظهر للمستأجر متأخرًا').locator('..');
  await expect(overdue).toContainText('60,000.00');
  await fillIn(page, { 'مسدد حتى تاريخ': '2025-09-30' });
  await expect(overdue).toContainText('15,000.00');
  await button(page, 'حفظ العقد').click();
  await button(page, 'إضافة بيانات السداد').click();
  await expect(input(page, 'رقم الآيبان')).toBeVisible();
  expect((await landlord.api.get('/leases')).items).toMatchObject([
    { endDate: '2025-12-31', overdueAmount: '15000.00', totals: { paid: '45000.00' } },
  ]);
});

test('an edit sends only what changed, from a draft too', async ({ openApp, seed }) => {
  const { landlord, lease } = await seed.tenancy();
  const page = await openApp(landlord);
  await openContract(page);
  await button(page, 'تعديل العقد').click();
  await fillIn(page, { 'مبلغ الضمان': '700' });
  await button(page, 'رجوع').click();
  await button(page, 'تعديل العقد').click();
  await expect(input(page, 'مبلغ الضمان')).toHaveValue('700');

  const elsewhere = { tenantPhone: newPhone(), rentAmount: '48000.00' };
  await landlord.api.patch(`/leases/${lease.id}`, elsewhere);
  await button(page, 'حفظ العقد').click();
  await see(page, 'تم حفظ العقد');
  expect(await landlord.api.get(`/leases/${lease.id}`)).toMatchObject({
    ...elsewhere,
    deposit: '700.00',
  });
});

test('a lease with a history asks whether its new number is the same person', async ({
  openApp,
  seed,
}) => {
  const { landlord, lease } = await seed.tenancy();
  await landlord.api.post(`/leases/${lease.id}/paid-through`, { date: todayInRiyadh() });
  const right = await seed.tenant();
  const page = await openApp(landlord);
  await openContract(page);
  await button(page, 'تعديل العقد').click();
  await fillIn(page, { 'جوال المستأجر': right.phone });
  await button(page, 'حفظ العقد').click();
  await see(page, 'أكّد أنه المستأجر نفسه');
  await page.getByRole('checkbox', { name: 'للمستأجر نفسه' }).click();
  await button(page, 'حفظ العقد').click();
  await see(page, 'تم حفظ العقد');
  expect((await right.api.get('/leases')).items).toHaveLength(1);
});

test('a lease that ends soon is renewed from Home, and its credit follows', async ({
  openApp,
  seed,
}) => {
  const { landlord, tenant, lease, installments } = await seed.tenancy({
    startDate: addDays(todayInRiyadh(), -330),
  });
  const { id } = await seed.confirmation(tenant, installments[0], { amount: '61000' });
  await landlord.api.patch(`/confirmations/${id}`, { status: 'approved' });
  const page = await openApp(landlord);
  await button(page, /60 يومًا/).click();
  await button(page, /الإيجار السنوي/).click();
  await button(page, 'تجديد العقد').click();
  await see(page, /ينتقل الرصيد الدائن.*1,000\.00/);
  await fillIn(page, { 'الإيجار السنوي': '64000' });
  await button(page, 'حفظ العقد').click();
  await see(page, 'تم حفظ العقد');
  expect((await tenant.api.get('/leases')).items).toMatchObject([
    { startDate: addDays(lease.endDate, 1), totals: { remaining: '63000.00' } },
    { totals: { credit: '0.00' } },
  ]);
});

test('"Not my lease" unlinks it, and the landlord corrects the number', async ({
  openApp,
  seed,
}) => {
  const { landlord, tenant } = await seed.tenancy();
  const stranger = await openApp(tenant);
  await stranger.getByRole('tab', { name: 'العقود' }).click();
  await button(stranger, /شقة 12/).click();
  await button(stranger, 'ليس عقدي').click();
  await confirmWith(stranger, 'إزالة العقد');
  await see(stranger, 'لا يوجد عقد مرتبط بعد');

  const meant = await seed.tenant();
  const page = await openApp(landlord);
  await openContract(page);
  await button(page, 'تصحيح الرقم').click();
  await fillIn(page, { 'جوال المستأجر': meant.phone });
  await button(page, 'حفظ العقد').click();
  await expect(page.getByRole('heading', { name: 'تفاصيل العقد' })).toBeVisible();
  await expect(shown(page, 'أفاد صاحب الرقم')).toBeHidden();
  expect((await meant.api.get('/leases')).items).toHaveLength(1);
});
