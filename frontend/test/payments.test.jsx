import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addDays, todayInRiyadh } from 'rental-lease-management/rules/dates';
import { termEnd } from 'rental-lease-management/rules/schedule';
import { ARRIVAL_PAUSE_MS } from '../src/landlord/components/review/Decision';
import {
  goOffline,
  goOnline,
  goTo,
  loseReply,
  openApp,
  pickDate,
  press,
  requests,
  restartApp,
  seed,
  storedText,
  type,
} from './support/app';
import { attachFile, filesOnPhone, makePhoto } from './support/phoneFiles';

const SEND = 'إرسال للمراجعة';
const WAITING = 'بانتظار مراجعة المؤجر';

const confirmationsOf = async (person) => (await person.api.get('/confirmations')).items;

test('a tenant confirms a payment with the camera', async () => {
  const { tenant, landlord } = await seed.tenancy();
  const yesterday = addDays(todayInRiyadh(), -1);
  await openApp(tenant);
  await press(/^الدفعة التالية/);
  await attachFile(await makePhoto(), { from: 'camera' });
  await pickDate('تاريخ السداد', yesterday);
  await press('نقدًا', 'radio');
  await press(SEND);
  await screen.findByText(WAITING);
  expect(await confirmationsOf(landlord)).toMatchObject([
    { status: 'under_review', amount: '15000.00', paidOn: yesterday, method: 'cash' },
  ]);
});

test('the landlord approves one receipt and rejects the next, which starts paused', async () => {
  const { tenant, landlord, installments } = await seed.tenancy();
  const first = await seed.confirmation(tenant, installments[0]);
  const second = await seed.confirmation(tenant, installments[1]);
  await openApp(landlord);
  await goTo('Review', { id: first.id });
  await waitFor(() => expect(requests).toContain(`GET /files/${second.receiptPath}`));
  await press('اعتماد');

  // Holding the pause's timer keeps this from depending on the machine's speed.
  const { setTimeout: start } = global;
  let endPause;
  global.setTimeout = (run, delay, ...rest) => {
    if (delay !== ARRIVAL_PAUSE_MS) return start(run, delay, ...rest);
    endPause = run;
  };
  await press('تأكيد الاعتماد');
  await screen.findByText('هذا إيصال جديد');
  expect(screen.getByRole('button', { name: 'اعتماد' })).toBeDisabled();
  global.setTimeout = start;
  act(endPause);

  await press('رفض');
  await press('الإيصال مستخدم سابقًا', 'radio');
  await press('تأكيد الرفض');
  await screen.findByText('لا إيصالات بانتظار المراجعة');
  expect(await confirmationsOf(tenant)).toMatchObject([
    { status: 'rejected', rejectReason: 'الإيصال مستخدم سابقًا' },
    { status: 'approved' },
  ]);
});

test('the schedule shows offline after a restart, with confirming disabled', async () => {
  const { tenant, installments } = await seed.tenancy();
  await openApp(tenant);
  await press('جدول الدفعات');
  await screen.findByText('إجمالي المتبقي');
  await goOffline();
  await restartApp({ stored: installments[3].id });

  await press('جدول الدفعات');
  await screen.findByText(/^60,000.00/);
  expect(screen.getByText('غير متصل')).toBeOnTheScreen();
  expect(screen.getByText(/^آخر مزامنة/)).toBeOnTheScreen();
  await press(/^الدفعة 2/);
  expect(await screen.findByRole('button', { name: SEND })).toBeDisabled();
});

test('a draft and its receipt survive a restart', async () => {
  const { tenant, installments } = await seed.tenancy();
  await openApp(tenant);
  await goTo('ConfirmPayment', { id: installments[0].id });
  await attachFile(await makePhoto());
  await type('المبلغ المدفوع', '٥٠٠٠');
  await restartApp({ stored: '٥٠٠٠' });

  await goTo('ConfirmPayment', { id: installments[0].id });
  await screen.findByText('استعدنا ما كتبته سابقًا.');
  await screen.findByText(/^يبقى 10,000.00/);
  await press(SEND);
  await screen.findByText(WAITING);
  expect(await confirmationsOf(tenant)).toMatchObject([
    { amount: '5000.00', receiptPath: expect.any(String) },
  ]);
});

test('a draft that did arrive opens its confirmation after a restart, and is wiped', async () => {
  const { tenant, installments } = await seed.tenancy();
  await openApp(tenant);
  await goTo('ConfirmPayment', { id: installments[0].id });
  await attachFile(await makePhoto());
  loseReply('POST /confirmations');
  await press(SEND);
  await screen.findByText(/^تعذّر الوصول إلى الخادم/);
  await goOffline();
  await restartApp({ stored: 'draft:payment' });
  await goOnline();

  await goTo('ConfirmPayment', { id: installments[0].id });
  await screen.findByText(WAITING);
  expect(await confirmationsOf(tenant)).toHaveLength(1);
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

test('arrears call the tenant', async () => {
  const { tenant, landlord } = await seed.tenancy();
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openApp(landlord);
  await press(/^المبالغ المتأخرة/);
  await press(/^اتصال/);
  expect(openURL).toHaveBeenCalledWith(`tel:${tenant.phone}`);
});
