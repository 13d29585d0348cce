import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { openRequest } from '../../e2e/support/requests';
import { openNotice } from '../src/core/inbox/openNotice';
import { goOffline, goTo, loseReply, openApp, press, requests, seed, type } from './support/app';

test('arrears hand the number to the dialler, and a reminder to the share sheet', async () => {
  const { tenant, landlord } = await seed.tenancy({ tenantName: 'نورة السالم' });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp(landlord);
  await press(/^المبالغ المتأخرة/);
  await press(/^اتصال/);
  expect(openURL).toHaveBeenCalledWith(`tel:${tenant.phone}`);
  await press(/^تذكير/);
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/نورة السالم.*15,000/s) });
});

test('a tenant who has sent something is no longer invited', async () => {
  const tenancy = await seed.tenancy();
  await openRequest(tenancy);
  await openApp(tenancy.landlord);
  await goTo('Installments', { leaseId: tenancy.lease.id });
  await screen.findByRole('button', { name: /^تذكير/ });
  expect(screen.queryByText('دعوة المستأجر')).toBeNull();
});

test("many waiting payments don't hide what is due, and nothing is confirmed offline", async () => {
  const { tenant, installments } = await seed.tenancy();
  for (const installment of installments.slice(1)) await seed.confirmation(tenant, installment);
  await openApp(tenant);
  await screen.findByRole('button', { name: 'تأكيد السداد', disabled: false });
  expect(screen.getAllByText('سداد قيد المراجعة')).toHaveLength(2);
  await press(/^عرض كل ما قيد المراجعة/);
  expect(screen.getAllByText('سداد قيد المراجعة')).toHaveLength(3);
  await goOffline();
  expect(screen.getByRole('button', { name: 'تأكيد السداد' })).toBeDisabled();
});

test('a comment whose reply was lost is posted once, and another after it as well', async () => {
  const tenancy = await seed.tenancy();
  const { id } = await openRequest(tenancy);
  const posting = `POST /requests/${id}/comments`;
  await openApp(tenancy.tenant);
  await goTo('Request', { id });
  await press('إضافة تعليق');
  await type('نص التعليق', 'متى يصل الفني؟');
  loseReply(posting);
  await press('إرسال التعليق');
  await waitFor(() => expect(requests).toContain(posting));
  await screen.findByText(/تعذّر الوصول إلى الخادم/);

  await type('نص التعليق', 'سأكون في البيت عصرًا');
  await press('إرسال التعليق');
  await screen.findByText('أُرسل التعليق');
  const { items } = await tenancy.landlord.api.get(`/requests/${id}/comments`);
  expect(items.map(({ body }) => body)).toEqual(['متى يصل الفني؟', 'سأكون في البيت عصرًا']);
});

test("a lease's shared overdue notice opens its schedule", async () => {
  const { tenant, lease } = await seed.tenancy();
  await openApp(tenant);
  const notice = { kind: 'overdue', role: 'tenant', targetType: 'lease', targetId: lease.id };
  await act(() => openNotice({ ...notice, userId: tenant.user.id }));
  await screen.findByRole('heading', { name: 'جدول سداد الدفعات' });
});
