import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays, todayInRiyadh } from 'rental-lease-management/rules/dates';
import { navigationRef } from '../src/navigation/navigationRef';
import { setAlarms, showOnce } from '../src/services/push/alarms';
import { planReminders } from '../src/services/push/reminderPlan';
import { enter } from '../src/services/api/sessions';
import { forgetSession } from '../src/services/session/session';
import { phone, ring, tap } from './native/notifications';
import { openApp, press, restartApp, seed, type } from './support/app';
import { leaveAndReturn } from './support/foreground';

const inDays = (days) => addDays(todayInRiyadh(), days);

const alarmsOf = (installment) =>
  [...phone.alarms.values()].filter(({ content }) => content.data.targetId === installment.id);

async function tenantWithAlarms() {
  const tenancy = await seed.tenancy({ startDate: inDays(10) });
  await openApp(tenancy.tenant);
  await waitFor(() => expect(phone.alarms.size).toBe(64));
  return { ...tenancy, first: tenancy.installments[0] };
}

test('the 64 soonest reminders are set for 09:00 in Riyadh, and a tap opens the installment', async () => {
  const { first } = await tenantWithAlarms();
  const alarms = alarmsOf(first);
  expect(alarms.slice(0, 5).map(({ trigger }) => trigger.date.toISOString())).toEqual(
    [7, 11, 13, 17, 24].map((days) => `${inDays(days)}T06:00:00.000Z`),
  );
  expect(alarms[0].content.title).toBe('اقترب موعد دفعة');
  expect(alarms[1].content.title).toBe('دفعة متأخرة');
  expect(alarms[1].content.body).toContain('15,000.00');

  await act(async () => tap(alarms[0]));
  const target = { name: 'Installment', params: { id: first.id } };
  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(target));
});

test('none stays for what is under review, and they return with the balance', async () => {
  const { tenant, landlord, first } = await tenantWithAlarms();
  const { id } = await seed.confirmation(tenant, first, { amount: '5000' });
  await leaveAndReturn();
  await waitFor(() => expect(alarmsOf(first)).toEqual([]));

  await landlord.api.patch(`/confirmations/${id}`, { status: 'approved', shortfall: 'keep' });
  await leaveAndReturn();
  await waitFor(() => expect(alarmsOf(first)[0].content.body).toContain('10,000.00'));
  expect(phone.alarms.size).toBeLessThanOrEqual(64);
});

test('they follow the days before and the language, and go at sign-out', async () => {
  const { first } = await tenantWithAlarms();
  await press('حسابي', 'tab');
  await press(/التذكير بالدفعات/);
  await type('عدد الأيام قبل الاستحقاق', '٥');
  await press('حفظ');
  await screen.findByText('قبل الاستحقاق بـ 5 أيام');
  await waitFor(() => expect(phone.alarms.has(`${first.id}:${inDays(5)}`)).toBe(true));
  expect(phone.alarms.has(`${first.id}:${inDays(7)}`)).toBe(false);

  await press(/اللغة/);
  await waitFor(() => expect(alarmsOf(first)[0].content.title).toMatch(/^An installment is/));
  await press(/Sign out/);
  await press('Sign out');
  await waitFor(() => expect(phone.alarms.size).toBe(0));
});

test('every alarm is set again at launch, since a force-stop leaves only their list', async () => {
  await tenantWithAlarms();
  const listed = new Set(phone.alarms.values());
  await restartApp();
  await waitFor(() =>
    expect([...phone.alarms.values()].some((set) => listed.has(set))).toBe(false),
  );
  expect(phone.alarms.size).toBe(64);
});

test('a long overdue lease rings once a day at most', async () => {
  const { tenant } = await seed.tenancy({ startDate: inDays(-400), frequency: 'monthly' });
  await openApp(tenant);
  await waitFor(() => expect(phone.alarms.size).toBe(64));
  const days = [...phone.alarms.values()].map(({ trigger }) => trigger.date.getTime());
  expect(new Set(days).size).toBe(64);
});

describe('one reminder', () => {
  const user = { id: 'user', locale: 'ar', remindDaysBefore: 3 };
  const unit = { name: 'شقة 12' };
  const installment = { id: 'rent', dueDate: '2025-04-01', balance: '10.00', payable: true, unit };
  const key = 'rent:2025-03-29';
  const polled = { id: 'notice', userId: user.id, reminderKey: key };
  const rebuild = (rows = [installment]) => setAlarms(user.id, planReminders(rows, user, 'ar'));
  let clock;
  const setTime = (time) => clock.mockReturnValue(Date.parse(`2025-03-29T${time}+03:00`));

  beforeEach(async () => {
    clock = jest.spyOn(Date, 'now');
    setTime('08:59');
    phone.permission = 'granted';
    await enter(user);
  });
  afterEach(() => clock.mockRestore());

  test('that rang is not shown again by the poll', async () => {
    await rebuild();
    setTime('09:01');
    ring(key);
    await rebuild();
    await showOnce(polled);
    expect(phone.tray.map(({ identifier }) => identifier)).toEqual([key]);
    expect(phone.alarms.has(key)).toBe(false);
  });

  test('that the system holds back is shown by the poll in its place', async () => {
    await rebuild();
    setTime('09:05');
    await rebuild();
    await showOnce(polled);
    expect([phone.tray.length, phone.alarms.has(key)]).toEqual([1, false]);
  });

  test('that the poll showed gets no alarm from a slow clock', async () => {
    await showOnce(polled);
    await rebuild();
    expect([phone.tray.length, phone.alarms.has(key)]).toEqual([1, false]);
  });

  test('whose alarm was cancelled is shown by the poll', async () => {
    await rebuild();
    await rebuild([{ ...installment, payable: false }]);
    await showOnce(polled);
    expect([phone.tray.length, phone.alarms.size]).toEqual([1, 0]);
  });

  test('is not set by a rebuild that races sign-out', async () => {
    await Promise.all([rebuild(), forgetSession(), rebuild()]);
    expect(phone.alarms.size).toBe(0);
  });
});
