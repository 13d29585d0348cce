import { screen, waitFor } from '@testing-library/react-native';
import { t } from '../src/locales';
import { goOffline, goTo, newPhone, openApp, press, seed, storedText, type } from './support/app';
import { leaveAndReturn } from './support/foreground';

const LEAK = 'تسرّب ماء تحت حوض المطبخ';
const DOOR = 'قفل الباب الخارجي مكسور';

const report = ({ tenant, unit }, description) =>
  tenant.api.post('/requests', {
    unitId: unit.id,
    category: 'other',
    priority: 'low',
    description,
  });

const untilStored = (text) => waitFor(async () => expect(await storedText()).toContain(text));

const confirmButton = () => screen.findByRole('button', { name: 'تأكيد السداد' });

test('Confirm payment is disabled everywhere, while an open form stays editable', async () => {
  const { tenant, lease, installments } = await seed.tenancy();
  await openApp(tenant);
  await untilStored('/confirmations');
  await press('تأكيد السداد');
  await screen.findByRole('button', { name: t('payments.send'), disabled: false });
  await goOffline();
  await type('ملاحظة', 'من حساب الراتب');
  expect(screen.getByLabelText('ملاحظة')).toHaveDisplayValue('من حساب الراتب');
  expect(screen.getByRole('button', { name: t('payments.send') })).toBeDisabled();

  for (const place of [
    ['TenantHome'],
    ['Pay'],
    ['Schedule', { leaseId: lease.id }],
    ['Installment', { id: installments[0].id }],
  ]) {
    await goTo(...place);
    expect(await confirmButton()).toBeDisabled();
  }
});

test('a detail is never older than its row, and a filter works on the rows held', async () => {
  const tenancy = await seed.tenancy();
  const { id } = await report(tenancy, LEAK);
  await report(tenancy, DOOR);
  await openApp(tenancy.landlord);
  await goTo('Request', { id });
  await screen.findByRole('button', { name: 'بدء التنفيذ' });
  await press('رجوع');
  await tenancy.tenant.api.patch(`/requests/${id}`, { status: 'cancelled' });
  await goTo('Requests');
  await press('الكل', 'radio');
  await screen.findByText(new RegExp(LEAK));

  await goOffline();
  await press('ملغى', 'radio');
  await waitFor(() => expect(screen.queryByText(new RegExp(DOOR))).toBeNull());
  await press(new RegExp(LEAK));
  await screen.findByText('أُلغي الطلب');
  expect(screen.queryByRole('button', { name: 'بدء التنفيذ' })).toBeNull();
});

test('each notice is synced, bell and inbox alike, also while Home is covered', async () => {
  const tenancy = await seed.tenancy();
  const { id } = await report(tenancy, LEAK);
  await openApp(tenancy.tenant);
  await untilStored('/comments');
  await goTo('Contract', { id: tenancy.lease.id });
  for (const status of ['in_progress', 'resolved']) {
    await tenancy.landlord.api.patch(`/requests/${id}`, { status });
    await leaveAndReturn();
    await untilStored(`"status":"${status}"`);
  }
  await goOffline();
  await press('رجوع');
  const { items } = await tenancy.tenant.api.get('/notifications');
  await press(`الإشعارات، غير المقروءة: ${items.filter(({ read }) => !read).length}`);
  for (const { body } of items) await screen.findAllByText(body);
});

test('a lease that was sent to the wrong number leaves that phone', async () => {
  const { landlord, tenant, lease } = await seed.tenancy();
  await openApp(tenant);
  await untilStored('/confirmations');
  await goTo('Statement', { leaseId: lease.id });
  await untilStored('/statement');
  await landlord.api.patch(`/leases/${lease.id}`, { tenantPhone: newPhone() });
  await press('رجوع');
  await waitFor(async () => expect(await storedText()).not.toMatch(/برج النخيل|خالد العتيبي/));
});

test('a record that the server says is gone does not come back offline', async () => {
  const landlord = await seed.landlord();
  const { id } = await seed.unit(landlord);
  await openApp(landlord);
  await press('الوحدات', 'tab');
  await screen.findByText(/شقة 12/);
  await landlord.api.delete(`/units/${id}`);
  await press(/شقة 12/);
  await screen.findByText(t('common.loadFailed'));
  await goOffline();
  await press('رجوع');
  await screen.findByText('لا توجد وحدات بعد');
});

test('the total of arrears follows a search of the rows held', async () => {
  const { landlord, lease } = await seed.tenancy();
  await landlord.api.post('/leases', {
    unitId: (await seed.unit(landlord, { name: 'محل 5' })).id,
    tenantPhone: newPhone(),
    startDate: lease.startDate,
    endDate: lease.endDate,
    rentAmount: '7000',
    frequency: 'annual',
  });
  await openApp(landlord);
  await goTo('Arrears');
  await screen.findByText(/22,000\.00/);
  await goOffline();
  await type(t('arrears.search'), 'محل');
  await waitFor(() => expect(screen.getAllByText(/^7,000\.00/)).toHaveLength(2));
});
