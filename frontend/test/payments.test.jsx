import { screen, waitFor } from '@testing-library/react-native';
import { addDays, todayInRiyadh } from 'rental-lease-management/rules/dates';
import { termEnd } from 'rental-lease-management/rules/schedule';
import { holdReply } from './native/network';
import {
  goOffline,
  goOnline,
  goTo,
  loseReply,
  openApp,
  pickDate,
  press,
  restartApp,
  seed,
  storedText,
  type,
} from './support/app';
import { attachFile, filesOnPhone, makePhoto } from './support/phoneFiles';

const SEND = 'إرسال للمراجعة';
const WAITING = 'بانتظار مراجعة المؤجر';

const paymentsOf = async (person) => (await person.api.get('/confirmations')).items;

test('a tenant confirms a payment with the camera', async () => {
  const { tenant, landlord } = await seed.tenancy();
  const yesterday = addDays(todayInRiyadh(), -1);
  await openApp(tenant);
  await press(/السداد/, 'tab');
  await press('تأكيد السداد');
  await attachFile(await makePhoto(), { from: 'camera' });
  await pickDate('تاريخ السداد', yesterday);
  await press('نقدًا', 'radio');
  await press(SEND);
  await screen.findByText(WAITING);
  expect(await paymentsOf(landlord)).toMatchObject([
    { status: 'under_review', amount: '15000.00', paidOn: yesterday, method: 'cash' },
  ]);
});

test('the landlord approves one receipt with a correction, and rejects the next', async () => {
  const { tenant, landlord, installments } = await seed.tenancy();
  await seed.confirmation(tenant, installments[0], { amount: '1500' });
  await seed.confirmation(tenant, installments[1]);
  await openApp(landlord);
  await press(/المراجعة/, 'tab');
  await press(/1,500.00/);
  await press('اعتماد');
  await press('تصحيح المبلغ أو التاريخ');
  await type('المبلغ كما في البنك', '15000');
  await pickDate('التاريخ كما في البنك', installments[0].dueDate);
  await press('تأكيد الاعتماد');
  await screen.findByText(/^الإيصال التالي · تم اعتماد سداد 15,000.00/);

  await press('رفض');
  await press('الإيصال مستخدم سابقًا', 'radio');
  await press('تأكيد الرفض');
  await screen.findByText('لا إيصالات بانتظار المراجعة');
  expect(await paymentsOf(tenant)).toMatchObject([
    { status: 'rejected', rejectReason: 'الإيصال مستخدم سابقًا' },
    {
      status: 'approved',
      amount: '15000.00',
      paidOn: installments[0].dueDate,
      seenAt: expect.any(String),
    },
  ]);
});

test('the schedule shows offline after a restart, with confirming disabled', async () => {
  const { tenant, lease, installments } = await seed.tenancy();
  await openApp(tenant);
  await goTo('Schedule', { leaseId: lease.id });
  await screen.findByText('إجمالي المتبقي');
  await goOffline();
  await restartApp({ stored: installments[3].id });

  await goTo('Schedule', { leaseId: lease.id });
  await screen.findByText(/^60,000.00/);
  expect(screen.getByText('غير متصل')).toBeOnTheScreen();
  expect(screen.getByText(/^آخر مزامنة/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'تأكيد السداد' })).toBeDisabled();
  await press(/^الدفعة 2/);
  await screen.findByText('قيمة الدفعة');
  expect(screen.getByRole('button', { name: 'تأكيد السداد' })).toBeDisabled();
});

test('a draft and its receipt survive a restart', async () => {
  const { tenant, installments } = await seed.tenancy();
  await openApp(tenant);
  await goTo('ConfirmPayment', { id: installments[0].id });
  await attachFile(await makePhoto());
  await type('المبلغ المسدد', '٥٠٠٠');
  await restartApp({ stored: '٥٠٠٠' });

  await goTo('ConfirmPayment', { id: installments[0].id });
  await screen.findByText('استعدنا ما كتبته سابقًا.');
  await screen.findByText(/^يبقى 10,000.00/);
  await press(SEND);
  await screen.findByText(WAITING);
  expect(await paymentsOf(tenant)).toMatchObject([
    { amount: '5000.00', receiptPath: expect.any(String) },
  ]);
});

test('a draft that did arrive opens its confirmation after a restart, and is wiped', async () => {
  const { tenant, installments } = await seed.tenancy();
  await openApp(tenant);
  await goTo('ConfirmPayment', { id: installments[0].id });
  await attachFile(await makePhoto());
  loseReply('POST /confirmations');
  // Otherwise the app reconnects, and learns the outcome before it is closed.
  const release = holdReply(`GET /installments/${installments[0].id}`);
  await press(SEND);
  await screen.findByText(/^تعذّر الوصول إلى الخادم/);
  await goOffline();
  await restartApp({ stored: 'draft:payment' });
  release();
  await goOnline();

  await goTo('ConfirmPayment', { id: installments[0].id });
  await screen.findByText(WAITING);
  expect(await paymentsOf(tenant)).toHaveLength(1);
  expect(await storedText()).not.toContain('draft:payment');
  await waitFor(() => expect(filesOnPhone().filter((uri) => uri.includes('local-'))).toEqual([]));
});

test('a schedule of 600 installments draws only its first rows', async () => {
  const startDate = todayInRiyadh();
  const endDate = termEnd(startDate, 600);
  const { tenant, lease } = await seed.tenancy({ startDate, endDate, frequency: 'monthly' });
  await openApp(tenant);
  await goTo('Schedule', { leaseId: lease.id });
  await screen.findByText('الدفعات المسددة: 0 من 600');
  expect(screen.getAllByText(/^الدفعة \d+$/).length).toBeLessThan(50);
});

test('a tenant ticks a second installment, and the amount follows', async () => {
  const { tenant, installments } = await seed.tenancy();
  await openApp(tenant);
  await goTo('ConfirmPayment', { id: installments[0].id });
  await press('إضافة دفعات أخرى…');
  await press(/الدفعة 2/, 'checkbox');
  await press('تم');
  await type('الرقم المرجعي', 'FT24018877');
  await attachFile(await makePhoto());
  await press(SEND);
  await screen.findByText(WAITING);
  expect(await paymentsOf(tenant)).toMatchObject([
    { amount: '30000.00', reference: 'FT24018877', lines: [{ seq: 1 }, { seq: 2 }] },
  ]);
});
