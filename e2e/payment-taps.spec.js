import { makePhoto } from '../backend/test/support/sample-files.js';
import { button, openTab, visit } from './support/controls.js';
import { attachFile } from './support/files.js';
import { expect, see, shown, test } from './support/fixtures.js';
import { AMOUNT, field, fillConfirmation, openReview, paymentsOf } from './support/payments.js';

const PAY_TO = { iban: 'SA0380000000608010167519', accountName: 'خالد العتيبي' };

/**
 * Taps the button named `first`, and `gap` ms after `second` appears, that one. It runs in the page,
 * so that a busy machine can't stretch the gap past the app's own timer.
 */
async function doubleTap(page, first, second, gap) {
  await expect(button(page, first)).toBeEnabled();
  await button(page, first).evaluate(
    (target, tap) =>
      new Promise((done) => {
        new MutationObserver((_, observer) => {
          const next = document.querySelector(`[aria-label="${tap.second}"]`);
          if (!next) return;
          observer.disconnect();
          setTimeout(() => done(next.click()), tap.gap);
        }).observe(document.body, { childList: true, subtree: true });
        target.click();
      }),
    { second, gap },
  );
}

test('the plain case takes a tenant three taps from Home, and a landlord four', async ({
  openApp,
  seed,
}) => {
  const { tenant, landlord } = await seed.tenancy();
  await landlord.api.patch('/me', { payTo: PAY_TO });
  const page = await openApp(tenant);
  await button(page, 'تأكيد السداد').click();
  await see(page, /SA03/);
  await attachFile(page, await makePhoto(), { from: 'library' });
  await button(page, 'إرسال للمراجعة').click();
  await see(page, 'بانتظار مراجعة المؤجر');

  const desk = await openApp(landlord);
  await expect(button(desk, 'الإشعارات، غير المقروءة: 1')).toBeVisible();
  await openTab(desk, 'المراجعة');
  await button(desk, /سارة الحربي/).click();
  await button(desk, 'اعتماد').click();
  await button(desk, 'تأكيد الاعتماد').click();
  await see(desk, 'لا إيصالات بانتظار المراجعة');
  await expect(button(desk, 'الإشعارات')).toBeVisible();
  await expect(desk.getByRole('tab', { name: 'المراجعة' })).not.toContainText('1');
});

test('a double tap on Record payment books nothing', async ({ openApp, seed }) => {
  const { landlord, installments } = await seed.tenancy();
  const page = await openApp(landlord);
  await visit(page, `landlord/installments/${installments[0].id}`);
  for (const gap of [120, 300]) {
    await doubleTap(page, 'تسجيل سداد', 'تسجيل وإصدار السند', gap);
    await expect(button(page, 'تسجيل وإصدار السند')).toBeEnabled();
    expect(await paymentsOf(landlord)).toEqual([]);
    await button(page, 'رجوع').click();
  }
});

test('a double tap on Approve leaves a flagged receipt waiting', async ({ openApp, seed }) => {
  const { tenant, landlord, installments } = await seed.tenancy();
  await seed.confirmation(tenant, installments[0]);
  await seed.confirmation(tenant, installments[1]);
  const page = await openApp(landlord);
  await openReview(page);
  for (const gap of [120, 300]) {
    await doubleTap(page, 'اعتماد', 'تأكيد الاعتماد', gap);
    await expect(button(page, 'تأكيد الاعتماد')).toBeEnabled();
    await see(page, 'هذا الإيصال مرفق بسداد آخر');
    const statuses = (await paymentsOf(landlord)).map(({ status }) => status);
    expect(statuses).toEqual(['under_review', 'under_review']);
    await button(page, 'إغلاق').last().click();
  }
});

test('on a small phone, sending without a receipt says so in view', async ({ openApp, seed }) => {
  const { tenant, landlord } = await seed.tenancy();
  await landlord.api.patch('/me', { payTo: PAY_TO });
  const page = await openApp(tenant, { viewport: { width: 360, height: 640 } });
  await button(page, 'تأكيد السداد').click();
  await see(page, /SA03/);
  await button(page, 'إرسال للمراجعة').click();
  await expect(shown(page, 'أرفق إيصال السداد.').last()).toBeInViewport();
});

test('the form is locked while its receipt uploads', async ({ openApp, seed }) => {
  const { tenant } = await seed.tenancy();
  const page = await openApp(tenant);
  const upload = new Promise((hold) => page.route('**/files', hold));
  await fillConfirmation(page, { amount: '333' });
  await button(page, 'إرسال للمراجعة').click();
  const held = await upload;
  for (const name of [AMOUNT, 'الرقم المرجعي', 'ملاحظة'])
    await expect(field(page, name)).not.toBeEditable();
  await expect(page.getByLabel('تاريخ السداد')).not.toBeEditable();
  await expect(page.getByRole('radio', { name: 'نقدًا' })).toBeDisabled();
  await expect(button(page, 'إضافة دفعات أخرى…')).toBeDisabled();

  await held.continue();
  await see(page, 'بانتظار مراجعة المؤجر');
  expect(await paymentsOf(tenant)).toMatchObject([{ amount: '333.00' }]);
});
