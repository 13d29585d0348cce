import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { signOut } from '../src/services/api/sessions';
import { session } from '../src/services/session/session';
import { saveTokens, tokens } from '../src/services/session/tokens';
import { runScheduled, scheduled } from './native/background';
import { setConnected } from './native/network';
import { phone } from './native/notifications';
import { keychain } from './native/secureStore';
import { openApp, requests, seed, storedText } from './support/app';
import { setAppState } from './support/foreground';

const { Success, Failed } = BackgroundTaskResult;
let tenant, landlord, installments;

const count = (name) => requests.filter((each) => each === name).length;
const shownBodies = () => phone.tray.map(({ content }) => content.body);
const expireAccess = () => saveTokens({ ...tokens.get(), accessToken: 'expired' });

/** Leaves what a fresh process has: the storage, and no screen or session. */
function killApp() {
  screen.unmount();
  session.set({ stage: 'signedOut', user: null });
  tokens.set(null);
}

async function rejectPayment() {
  const { id } = await seed.confirmation(tenant, installments[0]);
  await landlord.api.patch(`/confirmations/${id}`, { status: 'rejected', rejectReason: 'Blurred' });
}

beforeEach(async () => {
  ({ tenant, landlord, installments } = await seed.tenancy());
  await openApp(tenant, { language: 'en' });
  await waitFor(async () => expect(await storedText()).toContain('noticeMark'));
  await waitFor(() => expect(phone.alarms.size).toBe(64));
});

test('a decision reaches a closed app once, in its language, past an expired token', async () => {
  expect([...scheduled.values()]).toEqual([{ minimumInterval: 15 }]);
  await expireAccess();
  killApp();
  await rejectPayment();
  expect([await runScheduled(), await runScheduled()]).toEqual([[Success], [Success]]);
  expect(shownBodies()).toEqual([expect.stringMatching(/rejected[^]*Blurred/)]);

  const polls = count('GET /notifications');
  await openApp(null, { language: 'en' });
  await screen.findByText(/Blurred/);
  await waitFor(() => expect(count('GET /notifications')).toBeGreaterThan(polls));
  expect(phone.tray).toHaveLength(1);
});

test('a recorded payment takes its reminders off a closed app', async () => {
  const [{ id, amount, dueDate }] = installments;
  const itsAlarms = () => [...phone.alarms.keys()].filter((key) => key.startsWith(id));
  killApp();
  expect(itsAlarms()).not.toEqual([]);
  const cash = { installmentId: id, amount, paidOn: dueDate, method: 'cash' };
  await landlord.api.post('/confirmations', cash);
  await runScheduled();
  expect(itsAlarms()).toEqual([]);
});

test('a run that meets the app coming forward shares its refresh and its notice', async () => {
  await setAppState('background');
  await expireAccess();
  await rejectPayment();
  await Promise.all([runScheduled(), setAppState('active')]);
  await screen.findByText(/Blurred/);
  expect([count('POST /auth/refresh'), phone.tray.length]).toEqual([1, 1]);
  expect(session.get().stage).toBe('signedIn');
});

test.each([
  ['the keychain is still locked', (barred) => (keychain.locked = barred)],
  ['there is no connection', (barred) => setConnected(!barred)],
])('a run while %s loses neither the session nor the notice', async (_, bar) => {
  killApp();
  await rejectPayment();
  bar(true);
  const outcome = await runScheduled();
  bar(false);
  expect([outcome, phone.tray]).toEqual([[Failed], []]);
  expect(await runScheduled()).toEqual([Success]);
  expect(phone.tray).toHaveLength(1);
});

test('news resumes after the server’s clock ran ahead', async () => {
  killApp();
  const key = `account:${tenant.user.id}:noticeMark`;
  const mark = JSON.parse(await AsyncStorage.getItem(key));
  await AsyncStorage.setItem(key, JSON.stringify({ ...mark, latest: '2099-01-01T00:00:00.000Z' }));
  await rejectPayment();
  await runScheduled();
  await runScheduled();
  expect(shownBodies()).toContainEqual(expect.stringContaining('Blurred'));
});

test('it stops at sign-out', async () => {
  await signOut();
  expect(scheduled.size).toBe(0);
});
