import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { version } from '../package.json';
import { goOffline, goOnline, goTo, openApp, press, seed, storedText, type } from './support/app';
import { killAndStart } from './support/coldStart';
import { attachFile, makePhoto } from './support/phoneFiles';

const FAULT = 'تسرّب ماء تحت حوض المطبخ';

test('a draft and its photo outlive a kill, and are sent', async () => {
  const { tenant, landlord } = await seed.tenancy();
  await openApp(tenant);
  await press('تأكيد السداد');
  await attachFile(await makePhoto(), { from: 'library' });
  await screen.findByRole('button', { name: /^إزالة/ });
  await type('ملاحظة', 'من حساب الراتب');

  await killAndStart({ stored: 'من حساب الراتب' });
  await press('تأكيد السداد');
  await screen.findByRole('button', { name: /^إزالة/ });
  await press('إرسال للمراجعة');
  await screen.findByText('بانتظار مراجعة المؤجر');
  const [{ note, receiptPath }] = (await landlord.api.get('/confirmations')).items;
  expect(note).toBe('من حساب الراتب');
  expect((await landlord.api.get(`/files/${receiptPath}`)).length).toBeGreaterThan(100);
  expect(await storedText()).not.toContain('draft:');
});

test('after one sync at Home, an offline cold start reads all that was never opened', async () => {
  const { tenant, landlord, unit, installments } = await seed.tenancy();
  const fault = { unitId: unit.id, category: 'plumbing', priority: 'low', description: FAULT };
  const request = await tenant.api.post('/requests', fault);
  await landlord.api.post(`/requests/${request.id}/comments`, { body: 'السباك قادم غدًا' });
  const payment = await seed.confirmation(tenant, installments[0], { note: 'من حساب الراتب' });
  await openApp(tenant);
  await waitFor(async () => expect(await storedText()).toContain('/comments'));
  await goOffline();
  await killAndStart();

  await screen.findByText(/آخر مزامنة/);
  await press('العقود', 'tab');
  await press(/شقة 12/);
  await press(/^جدول/);
  await screen.findAllByText(/60,000\.00/);
  await press(/الدفعة 4/);
  await screen.findByRole('heading', { name: /الدفعة/ });
  await screen.findAllByText(/15,000\.00/);
  await goTo('Payment', { id: payment.id });
  await screen.findByText(/من حساب الراتب/);

  await goTo('OpenRequests');
  await press(new RegExp(FAULT));
  await screen.findByText(/السباك قادم غدًا/);
  expect(screen.getByRole('button', { name: 'إلغاء الطلب' })).toBeDisabled();

  await goTo('TenantHome');
  await press('الإشعارات، غير المقروءة: 2');
  await screen.findByText('أُضيف عقد إلى حسابك');
  expect(screen.getByText('غير متصل')).toBeVisible();
});

/** Stores a list whose lease lacks its unit, and a draft in the form that 0.1.1 wrote. */
async function storeBrokenLease({ tenant: { user }, lease, unit }, buster) {
  const queryKey = ['/leases', { as: 'tenant' }];
  const data = { pages: [{ items: [{ ...lease, unit: undefined }], nextCursor: null }] };
  const state = { data, dataUpdatedAt: 1, status: 'success', fetchStatus: 'idle' };
  const queries = [{ queryKey, queryHash: JSON.stringify(queryKey), state }];
  const cache = { buster, timestamp: 1, clientState: { mutations: [], queries } };
  await AsyncStorage.multiSet([
    ['owner', user.id],
    [`account:${user.id}:cache`, JSON.stringify(cache)],
    [
      `account:${user.id}:draft:request`,
      `{"key":"0b0e6a52-5f0c-4a5b-9f43-7d3c1f2a9e11","values":{"unitId":"${unit.id}","category":"plumbing","description":"${FAULT}","priority":"normal","photoPaths":[]}}`,
    ],
  ]);
}

async function expectDraftSends({ tenant }) {
  await goTo('NewRequest');
  await press('إرسال الطلب');
  await screen.findByText('مسار الطلب');
  expect((await tenant.api.get('/requests')).items).toMatchObject([{ description: FAULT }]);
}

test("an update drops the last version's cache, and keeps its drafts", async () => {
  const tenancy = await seed.tenancy();
  await storeBrokenLease(tenancy, '');
  await goOffline();
  await openApp(tenancy.tenant);
  await waitFor(async () => expect(await storedText()).not.toContain(tenancy.lease.id));
  await press('العقود', 'tab');
  await screen.findByText('لم تُحمَّل هذه البيانات بعد');
  await goOnline();
  await screen.findByText('ساري');
  await expectDraftSends(tenancy);
});

test('a screen that fails to draw keeps the tabs, and Retry mends it', async () => {
  const tenancy = await seed.tenancy();
  await storeBrokenLease(tenancy, version);
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await goOffline();
  await openApp(tenancy.tenant);
  await press('العقود', 'tab');
  await screen.findByText('تعذّر عرض هذه الشاشة');
  logged.mockRestore();
  expect(screen.getAllByRole('tab')).toHaveLength(5);

  await goOnline();
  await press('إعادة المحاولة');
  await screen.findByText('ساري');
  await expectDraftSends(tenancy);
});
