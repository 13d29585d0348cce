import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigationRef } from '../src/navigation/navigationRef';
import { PushService } from '../src/services/push/PushService';
import { session } from '../src/services/session/session';
import { phone, tap } from './native/notifications';
import { openApp, press, requests, restartApp, seed, storedText } from './support/app';
import { leaveAndReturn, setAppState } from './support/foreground';

const firstPoll = () => waitFor(async () => expect(await storedText()).toContain('noticeMark'));
const shownTitles = () => phone.tray.map(({ content }) => content.title);
const polls = () => requests.filter((name) => name === 'GET /notifications').length;

const expectScreen = (name, id) =>
  waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params: { id } }));

/** A landlord with the app open, whose phone has just announced a tenant's confirmation. */
async function announcedConfirmation() {
  const { landlord, tenant, installments } = await seed.tenancy();
  await openApp(landlord);
  await firstPoll();
  const confirmation = await seed.confirmation(tenant, installments[0]);
  await leaveAndReturn();
  await waitFor(() => expect(phone.tray).toHaveLength(1));
  return { landlord, tenant, installments, confirmation };
}

test('it polls every 20 s while in front, shows what is new once, and refreshes the counts', async () => {
  const intervals = jest.spyOn(global, 'setInterval');
  const { landlord, tenant, installments } = await seed.tenancy();
  await seed.confirmation(tenant, installments[0]);
  await openApp(landlord);
  await firstPoll();
  const [tick] = intervals.mock.calls.find(([, every]) => every === 20_000);
  intervals.mockRestore();
  expect(phone.tray).toEqual([]);

  await seed.confirmation(tenant, installments[1]);
  await act(tick);
  await screen.findByRole('tab', { name: 'المراجعة (2)' });
  expect(shownTitles()).toEqual(['سداد بانتظار مراجعتك']);
  expect(phone.channels).toContain(phone.tray[0].trigger.channelId);
  expect(await phone.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });

  await act(tick);
  expect([polls(), phone.tray.length]).toEqual([3, 1]);

  await setAppState('background');
  await act(tick);
  expect(polls()).toBe(3);
  await setAppState('active');
  await waitFor(() => expect(polls()).toBe(4));
});

test('what arrived while the app was closed shows at opening, within two requests', async () => {
  const { landlord, tenant, installments } = await seed.tenancy();
  const user = await landlord.api.patch('/me', { activeRole: 'tenant' });
  await openApp({ ...landlord, user: { ...user, activeRole: 'landlord' } });
  await firstPoll();
  await seed.confirmation(tenant, installments[0]);
  requests.length = 0;
  await restartApp();
  await screen.findByRole('tab', { name: 'المراجعة (1)' });
  await waitFor(() => expect(phone.tray).toHaveLength(1));
  expect(requests.toSorted()).toEqual(['GET /home', 'GET /notifications']);
});

test('a tap opens Review while the confirmation waits and Payment afterwards', async () => {
  const { landlord, confirmation } = await announcedConfirmation();
  await act(async () => tap(phone.tray[0]));
  await expectScreen('Review', confirmation.id);
  await waitFor(async () => expect((await landlord.api.get('/home')).unread).toBe(0));

  await landlord.api.patch(`/confirmations/${confirmation.id}`, { status: 'approved' });
  await act(async () => tap(phone.tray[0]));
  await expectScreen('Payment', confirmation.id);
});

test('a tap that starts the app switches role and opens its target', async () => {
  const { confirmation } = await announcedConfirmation();
  await press('حسابي', 'tab');
  await press(/إضافة صفة/);
  await press('إضافة');
  await screen.findByRole('tab', { name: 'الصيانة' });

  phone.lastResponse = { notification: { request: phone.tray[0] } };
  await restartApp({ stored: '"activeRole":"tenant"' });
  await expectScreen('Review', confirmation.id);
  expect(session.get().user.activeRole).toBe('landlord');
  expect(phone.lastResponse).toBeNull();
});

test('a landlord who is given a lease gains the tenant role, and its notice opens the contract', async () => {
  const person = await seed.landlord();
  await openApp(person);
  await firstPoll();
  const { landlord, lease } = await seed.tenancy();
  await landlord.api.patch(`/leases/${lease.id}`, { tenantPhone: person.phone });
  await leaveAndReturn();
  await waitFor(() => expect(session.get().user.roles).toContain('tenant'));
  await waitFor(() => expect(phone.tray).toHaveLength(1));
  await act(async () => tap(phone.tray[0]));
  await expectScreen('Contract', lease.id);
  await waitFor(() => expect(phone.alarms.size).toBeGreaterThan(0));
});

test("another account's notice opens nothing, and there is no push token", async () => {
  const push = PushService('mine');
  const opened = jest.fn();
  const stop = push.onOpen(opened);
  ['theirs', 'mine'].forEach((userId) => tap({ content: { data: { userId } } }));
  stop();
  expect(opened.mock.calls).toEqual([[{ userId: 'mine' }]]);
  expect(await push.register()).toBeNull();
});

test('with permission denied, Home says so and the inbox still works', async () => {
  phone.answer = 'denied';
  const { tenant, lease } = await seed.tenancy();
  await openApp(tenant);
  await screen.findByText('إشعارات الجهاز متوقفة');
  await press('فتح الإعدادات');
  expect(Linking.openSettings).toHaveBeenCalled();

  await restartApp();
  await screen.findByText('إشعارات الجهاز متوقفة');
  expect(phone.questions).toBe(1);
  await press(/غير المقروءة/);
  await press(/أُضيف عقد إلى حسابك/);
  await expectScreen('Contract', lease.id);
  expect(phone.alarms.size).toBe(0);
});

test('allowing notifications in the settings takes the banner away and sets the alarms', async () => {
  phone.answer = 'denied';
  await openApp((await seed.tenancy()).tenant);
  await screen.findByText('إشعارات الجهاز متوقفة');
  phone.permission = 'granted';
  await leaveAndReturn();
  await waitFor(() => expect(screen.queryByText('إشعارات الجهاز متوقفة')).toBeNull());
  await waitFor(() => expect(phone.alarms.size).toBeGreaterThan(0));
});
