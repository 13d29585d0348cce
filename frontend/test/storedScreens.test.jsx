import { screen } from '@testing-library/react-native';
import { goOffline, goTo, openApp, press, restartApp, seed } from './support/app';

const FAULT = 'تسرّب ماء تحت حوض المطبخ';

test('leases, schedule, requests and notifications show offline after a restart', async () => {
  const { tenant, unit, lease } = await seed.tenancy();
  const request = { unitId: unit.id, category: 'plumbing', priority: 'low', description: FAULT };
  await tenant.api.post('/requests', request);

  async function visitEach() {
    await press('العقود', 'tab');
    await screen.findByText('ساري');
    await press('الصيانة', 'tab');
    await screen.findByText(new RegExp(FAULT));
    await goTo('Schedule', { leaseId: lease.id });
    await screen.findAllByText(/60,000\.00/);
    await goTo('Inbox');
    await screen.findByText('أُضيف عقد إلى حسابك');
  }

  await openApp(tenant);
  await visitEach();
  await goOffline();
  await restartApp({ stored: 'أُضيف عقد إلى حسابك' });
  await visitEach();
  expect(screen.getByText('غير متصل')).toBeVisible();
  expect(screen.getByRole('button', { name: 'تحديد الكل كمقروء' })).toBeDisabled();

  // This request was only ever listed.
  await goTo('Tabs', { screen: 'Maintenance' });
  await press(new RegExp(FAULT));
  await screen.findByText('أُرسل الطلب');
  expect(screen.getByRole('button', { name: 'إلغاء الطلب' })).toBeDisabled();
});
