import { button, returnToApp, scrollTo } from './support/controls.js';
import { expect, expectAccessible, shown, test } from './support/fixtures.js';
import { FAULT, openRequest } from './support/requests.js';

test('the inbox pages to its last row and marks all read', async ({ openApp, seed }) => {
  const tenancy = await seed.tenancy();
  const { id } = await openRequest(tenancy);
  for (let count = 0; count < 60; count += 1) {
    await tenancy.landlord.api.post(`/requests/${id}/comments`, { body: 'ملاحظة' });
  }
  await tenancy.landlord.api.patch(`/requests/${id}`, { status: 'in_progress' });
  const page = await openApp(tenancy.tenant);
  await button(page, 'الإشعارات، غير المقروءة: 62').click();
  await expect(button(page, /^غير مقروء/).first()).toContainText('تحديث حالة طلب الصيانة');
  await expectAccessible(page);
  await scrollTo(page, button(page, /أُضيف عقد إلى حسابك/));

  await button(page, 'تحديد الكل كمقروء').click();
  await expect(button(page, /^غير مقروء/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'رجوع').click();
  await expect(button(page, 'الإشعارات')).toBeVisible();
});

test('a notice for the other role switches to it', async ({ openApp, seed }) => {
  const tenancy = await seed.tenancy();
  const user = await tenancy.landlord.api.patch('/me', { activeRole: 'tenant' });
  const page = await openApp({ ...tenancy.landlord, user });
  await button(page, 'الإشعارات').click();
  await expect(shown(page, 'لا توجد إشعارات')).toBeVisible();
  await openRequest(tenancy);
  await returnToApp(page);

  await button(page, /^غير مقروء.*طلب صيانة عاجل/).click();
  await expect(shown(page, FAULT)).toBeVisible();
  await expect(button(page, 'بدء التنفيذ')).toBeVisible();
  await button(page, 'رجوع').click();
  await expect(page.getByRole('tab', { name: 'الوحدات' })).toBeVisible();
  await expect(button(page, 'الإشعارات')).toBeVisible();
});
