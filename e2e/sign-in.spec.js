import { localPhone } from '../rules/phone.js';
import { expect, expectAccessible, shown, test } from './support/fixtures.js';
import { CODE, newPhone } from './support/seed.js';

const button = (page, name) => page.getByRole('button', { name });

async function askForCode(page, phone) {
  await page.getByLabel('رقم الجوال').fill(localPhone(phone));
  await button(page, 'إرسال الرمز').click();
  await expect(page.getByLabel('الخانة 1 من الرمز')).toBeFocused();
}

test('acceptance 1: a first sign-in as a landlord shows zero counts on Home', async ({
  openApp,
}) => {
  const page = await openApp();
  await askForCode(page, newPhone());
  await expect(button(page, /إعادة إرسال الرمز بعد/)).toBeDisabled();
  await expectAccessible(page);
  await page.keyboard.type(CODE);

  await page.getByLabel('الاسم الكامل').fill('خالد العتيبي');
  await page.getByRole('radio', { name: 'المؤجر' }).click();
  await expectAccessible(page);
  await button(page, 'ابدأ').click();

  await expect(page.getByRole('heading', { name: 'الرئيسية' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'المراجعة', exact: true })).toBeVisible();
  await expect(button(page, 'بانتظار المراجعة: 0')).toBeVisible();
  await expect(button(page, 'طلبات مفتوحة: 0')).toBeVisible();
  await expect(button(page, 'المبالغ المتأخرة: 0.00')).toBeVisible();
});

test('acceptance 2: "12345" gets an inline error and cannot be sent', async ({ openApp }) => {
  const page = await openApp();
  await page.getByLabel('رقم الجوال').fill('12345');
  await expect(page.getByRole('alert')).toContainText('أدخل رقم جوال سعوديًا');
  await expect(button(page, 'إرسال الرمز')).toBeDisabled();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expectAccessible(page);
});

test('a pasted Arabic code signs a returning user in', async ({ openApp, seed }) => {
  const { phone } = await seed.tenant();
  const page = await openApp();
  await askForCode(page, phone);
  await page.keyboard.insertText('١٢٣٤٥٦');
  await expect(page.getByRole('tab', { name: 'العقود' })).toBeVisible();
});

test('the code can be sent again after a minute', async ({ openApp }) => {
  const page = await openApp();
  await page.clock.install();
  await askForCode(page, newPhone());
  await page.clock.fastForward('01:01');
  await page.getByRole('button', { name: 'إعادة إرسال الرمز', exact: true }).click();
  await expect(shown(page, 'أرسلنا رمزًا جديدًا.')).toBeVisible();
  await expect(button(page, /إعادة إرسال الرمز بعد/)).toBeDisabled();
});

test('Profile changes the name, role and language, and signs out', async ({ openApp, seed }) => {
  const tenant = await seed.tenant();
  const page = await openApp(tenant);
  await page.getByRole('tab', { name: 'حسابي' }).click();
  await expectAccessible(page);

  await button(page, 'تعديل الاسم').click();
  await page.getByLabel('الاسم الكامل').fill('سارة الغامدي');
  await expectAccessible(page);
  await button(page, 'حفظ').click();
  await expect(shown(page, 'سارة الغامدي')).toBeVisible();

  await button(page, /اللغة/).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  await button(page, /Add the Landlord role/).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Units' })).toBeVisible();
  expect(await tenant.api.get('/me')).toMatchObject({ activeRole: 'landlord', locale: 'en' });

  await page.reload();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await expect(() => expect(tenant.api.get('/me')).rejects.toThrow('401')).toPass();
});
