import { readSheet } from 'read-excel-file/node';
import { makePdf, PDF_PAGE_COLOURS } from '../backend/test/support/sample-files.js';
import { button, choose, openTab } from './support/controls.js';
import { attachFile, paintedColour } from './support/files.js';
import { expect, expectAccessible, see, shown, test } from './support/fixtures.js';

const cards = (page) => button(page, /ر\.س/);

async function startDocument(page, type, issueDate) {
  await button(page, 'مستند جديد').click();
  await choose(page, type);
  await page.getByLabel('المبلغ', { exact: true }).fill('١٬٢٥٠٫٥');
  await page.getByLabel('تاريخ الإصدار').fill(issueDate);
}

async function issue(page) {
  await button(page, 'إصدار المستند').click();
  await expect(button(page, 'فتح الملف')).toBeVisible();
  await expect(shown(page, /1,250\.50/)).toBeVisible();
}

test('acceptance check 10: document order', async ({ openApp, seed }) => {
  const page = await openApp(await seed.landlord());
  await openTab(page, 'الفواتير');
  await expect(shown(page, 'لا توجد فواتير أو سندات')).toBeVisible();
  for (const [type, issueDate] of [
    ['فاتورة', '2025-02-10'],
    ['سند صرف', '2025-03-05'],
    ['فاتورة', '2025-01-20'],
  ]) {
    await startDocument(page, type, issueDate);
    await issue(page);
    await button(page, 'رجوع').click();
  }
  await expect(cards(page)).toHaveText([
    /PV-000001.*5 مارس 2025/,
    /INV-000001.*10 فبراير 2025/,
    /INV-000002.*20 يناير 2025/,
  ]);
  await expectAccessible(page);
  await choose(page, 'فاتورة');
  await expect(cards(page)).toHaveText([/INV-000001/, /INV-000002/]);
});

test('a document takes a typed number once, a lease and a PDF', async ({ openApp, seed }) => {
  const { landlord } = await seed.tenancy();
  const earlier = { type: 'invoice', amount: '1', issueDate: '2025-01-01', number: '77' };
  await landlord.api.post('/documents', earlier);
  const page = await openApp(landlord);
  await openTab(page, 'الفواتير');
  await startDocument(page, 'فاتورة', '2025-02-10');
  await page.getByLabel('رقم المستند').fill('٧٧');
  await button(page, /^العقد/).click();
  await button(page, /برج النخيل/).click();
  await attachFile(page, await makePdf({ pages: 1 }));
  await button(page, 'إصدار المستند').click();
  await expect(shown(page, 'لديك مستند من هذا النوع بالرقم نفسه.')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('رقم المستند').fill('78');
  await issue(page);
  await expect(shown(page, /برج النخيل/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'فتح الملف').click();
  expect(await paintedColour(page, 1, 0.5, 0.1)).toEqual(PDF_PAGE_COLOURS[0]);
});

test("an approval's voucher is listed, drawn and voided", async ({ openApp, seed }) => {
  const { landlord, tenant, installments } = await seed.tenancy();
  const { id } = await seed.confirmation(tenant, installments[0]);
  await landlord.api.patch(`/confirmations/${id}`, { status: 'approved' });
  const page = await openApp(landlord);
  await openTab(page, 'الفواتير');
  await button(page, /RV-000001/).click();
  await expect(page.getByRole('listitem')).toHaveText(/الدفعة 1، اكتمل سدادها.*15,000\.00/);
  await expect(button(page, 'إلغاء المستند')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'فتح الملف').click();
  expect(await paintedColour(page, 1, 0.5, 0.075)).toEqual(
    [21, 128, 61].map((level) => expect.closeTo(level, -1)),
  );

  await landlord.api.patch(`/confirmations/${id}`, { status: 'reversed', reverseReason: 'خطأ' });
  await button(page, 'رجوع').click();
  await expect(shown(page, 'مستند ملغى')).toBeVisible();
});

test('an invoice says what it is for, reaches the tenant, is found and is voided', async ({
  openApp,
  seed,
}) => {
  const { landlord, tenant } = await seed.tenancy();
  await landlord.api.post('/documents', { type: 'invoice', amount: '9', issueDate: '2025-01-01' });
  const page = await openApp(landlord);
  await openTab(page, 'الفواتير');
  await startDocument(page, 'فاتورة', '2099-01-01');
  await see(page, 'هذا التاريخ لم يأتِ بعد');
  await page.getByLabel('تاريخ الإصدار').fill('2025-02-10');
  await expect(shown(page, 'هذا التاريخ لم يأتِ بعد')).toBeHidden();
  await page.getByLabel('البيان').fill('استهلاك المياه');
  await button(page, /^العقد/).click();
  await button(page, /برج النخيل/).click();
  await issue(page);
  await button(page, 'رجوع').click();
  await expect(cards(page)).toHaveCount(2);
  await page.getByLabel('رقم أو اسم أو مبلغ').fill('المياه');
  await expect(cards(page)).toHaveText([/INV-000002/]);

  const theirs = await openApp(tenant);
  await button(theirs, /^الإشعارات/).click();
  await button(theirs, /فاتورة جديدة/).click();
  await see(theirs, 'استهلاك المياه');
  await expect(button(theirs, 'إلغاء المستند')).toBeHidden();

  await cards(page).click();
  await button(page, 'إلغاء المستند').click();
  await page.getByLabel('سبب الإلغاء').fill('صدرت مرتين');
  await expectAccessible(page);
  await button(page, 'نعم، إلغاء المستند').click();
  await see(page, /السبب:.*صدرت مرتين/);

  await button(theirs, 'العقد').click();
  await button(theirs, /المستندات|الفواتير والسندات/).click();
  await expect(button(theirs, /INV-/)).toHaveText([/INV-000002.*مستند ملغى/]);
  await expectAccessible(theirs);
});

test('an emptied draft does not override the type that was chosen', async ({ openApp, seed }) => {
  const page = await openApp(await seed.landlord());
  await openTab(page, 'الفواتير');
  await startDocument(page, 'سند قبض', '2025-02-10');
  await page.getByLabel('المبلغ', { exact: true }).clear();
  await button(page, 'رجوع').click();
  await choose(page, 'سند صرف');
  await button(page, 'مستند جديد').click();
  await expect(page.getByLabel('صُرف إلى')).toBeVisible();
  await expect(button(page, 'البدء من جديد')).toBeHidden();
});

test("the accountant's file is exported for a period", async ({ openApp, seed }) => {
  const { landlord, installments } = await seed.tenancy({ startDate: '2025-01-01' });
  const paid = { amount: '15000', paidOn: '2025-01-03', method: 'cash' };
  await landlord.api.post('/confirmations', { ...paid, installmentId: installments[0].id });
  const page = await openApp(landlord);
  await openTab(page, 'الفواتير');
  await button(page, 'تصدير').click();
  await page.getByLabel('إلى تاريخ').fill('2025-01-31');
  await see(page, 'تاريخ النهاية يسبق تاريخ البداية.');
  await expect(button(page, 'تصدير الملف')).toBeDisabled();
  await page.getByLabel('من تاريخ').fill('2025-01-01');
  await expectAccessible(page);

  const started = page.waitForEvent('download');
  await button(page, 'تصدير الملف').click();
  const download = await started;
  expect(download.suggestedFilename()).toBe('المقبوضات من 2025-01-01 إلى 2025-01-31.xlsx');
  const [, row] = await readSheet(await download.path());
  expect(row).toEqual(expect.arrayContaining([new Date('2025-01-03'), 15000, 'RV-000001']));
});
