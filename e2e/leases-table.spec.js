import { button } from './support/controls.js';
import { expect, expectAccessible, see, test } from './support/fixtures.js';
import { confirmWith, fillIn, openContract, openNewLease, tableRows } from './support/landlord.js';
import { newPhone } from './support/seed.js';

const WATER = { 'تاريخ الاستحقاق': '2025-02-10', المبلغ: '٣٠٠', البيان: 'مياه' };

async function editRow(page, opener, values) {
  await button(page, opener).click();
  await fillIn(page, values);
  await confirmWith(page, 'تم');
}

async function tableOf({ api }) {
  const { items } = await api.get('/installments');
  return items.map(({ seq, amount, label }) => [seq, amount, label].join(' ').trim());
}

test("a contract's uneven table is entered with its lease", async ({ openApp, seed }) => {
  const landlord = await seed.landlord();
  await seed.unit(landlord);
  const page = await openApp(landlord);
  await openNewLease(page);
  await fillIn(page, {
    'جوال المستأجر': newPhone(),
    'تاريخ البداية': '2025-01-01',
    'الإيجار السنوي': '60000',
  });
  await button(page, 'تعديل الدفعات').click();
  await editRow(page, /1 يناير 2025/, { المبلغ: '15,50' });
  await see(page, 'الفاصلة والمسافة لفصل الآلاف فقط');
  await expectAccessible(page);
  await fillIn(page, { المبلغ: '35000' });
  await confirmWith(page, 'تم');
  await button(page, /1 أكتوبر 2025/).click();
  await confirmWith(page, 'حذف الدفعة');
  await editRow(page, 'إضافة دفعة', WATER);
  await expect(tableRows(page, 'معاينة الدفعات')).toContainText([
    '35,000.00',
    'مياه',
    'أبريل',
    'يوليو',
  ]);
  await see(page, /تزيد بمقدار.*5,000\.00/);
  await expectAccessible(page);

  await button(page, 'حفظ العقد').click();
  await see(page, 'تم حفظ العقد');
  expect(await tableOf(landlord)).toEqual([
    '1 35000.00',
    '2 300.00 مياه',
    '3 15000.00',
    '4 15000.00',
  ]);
});

test("a table is edited after a payment, and keeps a second device's row", async ({
  openApp,
  seed,
}) => {
  const { landlord, tenant, lease, installments } = await seed.tenancy({ startDate: '2025-01-01' });
  const { id } = await seed.confirmation(tenant, installments[0], { amount: '15100' });
  await landlord.api.patch(`/confirmations/${id}`, { status: 'approved' });
  const page = await openApp(landlord);
  await openContract(page);
  await button(page, 'تعديل الدفعات').click();
  await see(page, 'عليها سداد');
  await expect(button(page, /1 يناير 2025/)).toBeHidden();
  await editRow(page, 'إضافة دفعة', WATER);
  await see(page, /100\.00.* مما سُدّد على: الدفعة 5/);
  await expectAccessible(page);

  const vat = { dueDate: '2025-12-01', amount: '9000', label: 'ضريبة' };
  await landlord.api.put(`/leases/${lease.id}/installments`, { items: [...installments, vat] });
  await button(page, 'حفظ الدفعات').click();
  await see(page, 'تغيّر جدول الدفعات');
  await expect(tableRows(page, 'جدول الدفعات')).toContainText(['مياه', 'ضريبة']);
  await button(page, 'حفظ الدفعات').click();
  await see(page, 'تم حفظ الدفعات');
  expect((await tableOf(landlord)).filter((row) => !row.endsWith('.00'))).toEqual([
    '6 300.00 مياه',
    '5 9000.00 ضريبة',
  ]);
});

test('a new rent asks before it replaces an edited table', async ({ openApp, seed }) => {
  const { landlord } = await seed.tenancy({
    installments: [{ dueDate: '2025-01-01', amount: '60000' }],
  });
  const page = await openApp(landlord);
  await openContract(page);
  await button(page, 'تعديل العقد').click();
  await fillIn(page, { 'الإيجار السنوي': '48000' });
  await button(page, 'حفظ العقد').click();
  await see(page, 'أكّد استبداله');
  await page.getByRole('checkbox', { name: 'استبدال جدول الدفعات' }).click();
  await button(page, 'حفظ العقد').click();
  await see(page, 'تم حفظ العقد');
  expect(await tableOf(landlord)).toEqual([1, 2, 3, 4].map((seq) => `${seq} 12000.00`));
});
