import { button, openTab } from './support/controls.js';
import { expect, expectAccessible, see, shown, test } from './support/fixtures.js';

const [IBAN, OTHER_IBAN] = ['SA0380000000608010167519', 'SA4420000001234567891234'];

async function openDetails(page) {
  await openTab(page, 'حسابي');
  await button(page, /بيانات السداد/)
    .last()
    .click();
}

const ibanField = (page) => page.getByLabel('رقم الآيبان', { exact: true });

test('the landlord says where to pay, the tenant copies it, and a changed IBAN is marked', async ({
  openApp,
  seed,
}) => {
  const { landlord, tenant } = await seed.tenancy();
  const office = await openApp(landlord);
  await openDetails(office);
  await ibanField(office).fill('sa03 8000 0000 6080 1016 7591');
  await office.getByLabel('اسم صاحب الحساب').fill('خالد سعد العتيبي');
  await button(office, 'استخدام رقم جوالي').click();
  await button(office, 'حفظ').click();
  await see(office, /خانة غير صحيحة/);
  await expectAccessible(office);
  await ibanField(office).fill('sa٠٣ ٨٠٠٠ ٠٠٠٠ ٦٠٨٠ ١٠١٦ ٧٥١٩');
  await button(office, 'حفظ').click();
  await see(office, 'SA03 8000 0000 6080 1016 7519');

  const page = await openApp(tenant, { permissions: ['clipboard-read', 'clipboard-write'] });
  async function expectCopied(name, text) {
    await button(page, name).click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(text);
  }
  await button(page, 'تأكيد السداد').first().click();
  await see(page, /طابق هذه البيانات مع عقدك/);
  await expect(shown(page, /تغيّر رقم الآيبان/)).toHaveCount(0);
  await expect(button(page, /اتصال/)).toBeVisible();
  await expectCopied('نسخ رقم الآيبان', IBAN);
  await expectCopied('نسخ المبلغ', '15000.00');
  await expectAccessible(page);

  await openDetails(office);
  await ibanField(office).fill(OTHER_IBAN);
  await see(office, /سنُبلغ بتغيير رقم الآيبان/);
  await button(office, 'حفظ').click();
  await see(office, 'SA44 2000 0001 2345 6789 1234');
  await page.reload();
  await see(page, /تغيّر رقم الآيبان في/);
  await expectCopied('نسخ رقم الآيبان', OTHER_IBAN);
});

test("a form left open doesn't bring back the IBAN that another device replaced", async ({
  openApp,
  seed,
}) => {
  const landlord = await seed.landlord();
  await landlord.api.patch('/me', { payTo: { iban: IBAN } });
  const page = await openApp(landlord);
  await openDetails(page);
  await expect(ibanField(page)).toHaveValue('SA03 8000 0000 6080 1016 7519');
  await landlord.api.patch('/me', { payTo: { iban: OTHER_IBAN } });
  await page.getByLabel('ملاحظة للمستأجرين').fill('اكتب رقم الشقة');
  await button(page, 'حفظ').click();
  await see(page, 'SA44 2000 0001 2345 6789 1234');
  expect((await landlord.api.get('/me')).payTo.note).toBe('اكتب رقم الشقة');
});
