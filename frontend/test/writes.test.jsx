import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, MINUTE, riyadhMoment, todayInRiyadh } from 'rental-lease-management/rules/dates';
import { t } from '../src/locales';
import { HOLD_MS } from '../src/navigation/arrival';
import { client } from '../src/services/api/client';
import { signOut, startSession } from '../src/services/api/sessions';
import { showToast } from '../src/utils/toast';
import { holdReply } from './native/network';
import { stack } from './native/screens';
import { goTo, loseReply, openApp, pickDate, press, requests, seed, type } from './support/app';
import { holdTimers } from './support/timers';

const button = (name) => screen.findByRole('button', { name });
const enabled = (name) => screen.findByRole('button', { name, disabled: false });

afterEach(() => jest.useRealTimers());

describe('the second half of a double tap', () => {
  /** Taps `first`, then what it brought up, which must take no tap until it has been seen. */
  async function expectHeld(first, second) {
    const opener = await enabled(first);
    const endHold = holdTimers((delay) => delay === HOLD_MS);
    fireEvent.press(opener);
    expect(await button(second)).toBeDisabled();
    fireEvent.press(await button(second));
    await endHold();
    await enabled(second);
    expect(requests.filter((name) => !/^GET|\/(seen|me)$/.test(name))).toEqual([]);
  }

  test('books no cash', async () => {
    const { landlord, installments } = await seed.tenancy();
    await openApp(landlord);
    await goTo('Installment', { id: installments[0].id });
    await expectHeld(t('review.recordTitle'), t('review.record'));
  });

  test('approves no receipt', async () => {
    const { landlord, tenant, installments } = await seed.tenancy();
    const { id } = await seed.confirmation(tenant, installments[0]);
    await openApp(landlord);
    await goTo('Review', { id });
    await expectHeld(t('review.approve'), t('review.confirmApproval'));
  });

  test('on "Switch to Tenant" opens no payment', async () => {
    const { tenant } = await seed.tenancy();
    await openApp({ ...tenant, user: await tenant.api.patch('/me', { activeRole: 'landlord' }) });
    await press('حسابي', 'tab');
    await expectHeld(/التبديل إلى المستأجر/, t('payments.confirmTitle'));
  });

  test('on the bell marks nothing read', async () => {
    await openApp((await seed.tenancy()).tenant);
    await expectHeld(/غير المقروءة/, t('inbox.markAllRead'));
  });
});

test("after a comment's lost reply, a different comment is posted as well", async () => {
  const { tenant, unit } = await seed.tenancy();
  const fault = { category: 'ac', priority: 'low', description: 'المكيف لا يبرّد منذ يومين' };
  const { id } = await tenant.api.post('/requests', { unitId: unit.id, ...fault });
  await openApp(tenant);
  await goTo('Request', { id });
  await press('إضافة تعليق');
  await type('نص التعليق', 'الأول');
  loseReply(`POST /requests/${id}/comments`);
  await press('إرسال التعليق');
  await screen.findByText(t('common.unreachable'));
  await type('نص التعليق', 'الثاني');
  await press('إرسال التعليق');
  await screen.findByText(/^\u2068الثاني/);
  const { items } = await tenant.api.get(`/requests/${id}/comments`);
  expect(items.map(({ body }) => body).sort()).toEqual(['الأول', 'الثاني']);
});

test('"Mark sent" shows its outcome though the reply is lost', async () => {
  const landlord = await seed.landlord();
  const { id } = await landlord.api.post('/offers', {
    unitId: (await seed.unit(landlord)).id,
    prospectName: 'نورة',
    proposedRent: '60000',
    frequency: 'annual',
    durationMonths: 12,
    validUntil: addDays(todayInRiyadh(), 7),
    status: 'draft',
  });
  await openApp(landlord);
  await goTo('Offer', { id });
  await press(t('offers.moves.sent.button'));
  loseReply(`PATCH /offers/${id}`);
  await press(t('offers.moves.sent.confirm'));
  await screen.findByText(t('offers.moves.sent.done'));
  await enabled(t('offers.moves.accepted.button'));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a form that is open across Riyadh midnight takes the new day', async () => {
  const { landlord, installments } = await seed.tenancy();
  const today = todayInRiyadh();
  // Only the date is set back. The server's replies need the real timers.
  const timers = ['Timeout', 'Interval', 'Immediate'].flatMap((n) => [`set${n}`, `clear${n}`]);
  const doNotFake = [...timers, 'nextTick', 'queueMicrotask', 'requestAnimationFrame'];
  jest.useFakeTimers({ now: riyadhMoment(addDays(today, -1), 22), advanceTimers: true, doNotFake });
  const strikeMidnight = holdTimers((delay) => delay > 60 * MINUTE && delay <= 120 * MINUTE);
  await openApp(landlord);
  await goTo('RecordPayment', { id: installments[0].id });
  await pickDate('تاريخ السداد', today);
  await press(t('review.record'));
  await screen.findByText(t('common.checkFields'));

  jest.setSystemTime(riyadhMoment(today, 0));
  await strikeMidnight();
  await press(t('review.record'));
  await waitFor(() => expect(stack.names).toEqual(['Tabs', 'Payment']));
  expect((await landlord.api.get('/confirmations')).items).toMatchObject([{ paidOn: today }]);
});

test('a toast does not outlive a sign-out', async () => {
  await openApp(await seed.tenant());
  holdTimers((delay) => delay === 6000);
  await act(async () => showToast('تعذّر الحفظ', 'red'));
  await screen.findByText('تعذّر الحفظ');
  await act(signOut);
  expect(screen.queryByText('تعذّر الحفظ')).toBeNull();
});

test("one account's refused write is not sent again as the next account", async () => {
  const [first, next] = [await seed.tenant(), await seed.tenant({ fullName: 'هند' })];
  await startSession({ ...first.tokens, accessToken: 'expired', user: first.user });
  const release = holdReply('PATCH /me');
  const write = client.patch('/me', { fullName: 'اسم الأولى' });
  await signOut();
  await startSession({ ...next.tokens, user: next.user });
  release();
  await expect(write).rejects.toThrow('401');
  expect((await next.api.get('/me')).fullName).toBe('هند');
});
